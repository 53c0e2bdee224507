export type FriendshipState = 'none' | 'request_sent' | 'request_received' | 'friends';

export const REPORT_REASON_LABELS = {
  spam: 'Spam',
  fake_result: 'Fake result',
  harassment: 'Harassment',
  other: 'Other',
} as const;
export type ReportReason = keyof typeof REPORT_REASON_LABELS;

/** The `reports/{id}` document. */
export interface Report {
  id: string;
  reporterId: string;
  targetPlayerId: string;
  gameId: string | null;
  /** A copy of the reported chat message. `text` is erased when the case closes. */
  message: { groupId: string; messageId: string; text: string | null } | null;
  reason: ReportReason;
  note: string | null;
  status: 'open' | 'actioned' | 'dismissed';
  createdAt: Date;
  resolvedAt: Date | null;
}
