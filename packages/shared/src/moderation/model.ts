import type { NotificationKind } from '../notifications';
import type { ReportReason } from '../social/model';

export const DISPUTE_PENALTY = 5;
export const REPORT_PENALTY = 10;
export const MAX_GAMES_PER_REVERSAL = 25;

export const CASE_KINDS = ['dispute', 'report', 'hold', 'signal'] as const;
export type CaseKind = (typeof CASE_KINDS)[number];

/** The `holdReviews/{playerId}` document. It exists while a hold waits for a moderator. */
export interface HoldReview {
  id: string;
  createdAt: Date;
}

export const AUDIT_ACTION_LABELS = {
  dispute_confirmed: 'Confirmed a disputed game',
  dispute_cancelled: 'Cancelled a disputed game',
  dispute_cancelled_no_fault: 'Cancelled a disputed game, no fault',
  report_upheld: 'Upheld a report',
  report_duplicate: 'Upheld a repeat report',
  report_dismissed: 'Dismissed a report',
  hold_lifted: 'Lifted a hold',
  signal_closed: 'Closed a signal',
  player_suspended: 'Suspended a player',
  player_reinstated: 'Reinstated a player',
  name_reset: 'Reset a name',
  avatar_reset: 'Removed a photo',
  game_reversed: 'Reversed a game',
  court_updated: 'Edited a court',
  court_merged: 'Merged a court',
  court_removed: 'Removed a court',
  moderator_granted: 'Granted the moderator role',
  moderator_revoked: 'Revoked the moderator role',
} as const;
export type AuditAction = keyof typeof AUDIT_ACTION_LABELS;

/** The server-only `auditLog/{id}` document. It holds ids and no names. */
export interface AuditEntry {
  id: string;
  /** `null` for an operator command. */
  moderatorId: string | null;
  action: AuditAction;
  /** The game, report, signal, court or account that was acted on. */
  subjectId: string;
  playerIds: string[];
  /** Erased when one of `playerIds` is deleted, because free text can name them. */
  note: string | null;
  createdAt: Date;
}

export const RULING_LABELS = {
  dispute_confirmed: 'Disputed game confirmed',
  dispute_cancelled: 'Disputed game cancelled',
  report_actioned: 'Your report was upheld',
  report_dismissed: 'Your report was dismissed',
  report_upheld: 'A report about you was upheld',
  rating_reversed: 'Rating change reversed',
  hold_placed: 'Logging put on hold',
  hold_lifted: 'Hold lifted',
  profile_reset: 'Name or photo reset',
  account_reinstated: 'Account reinstated',
} as const satisfies Partial<Record<NotificationKind, string>>;
export type RulingKind = keyof typeof RULING_LABELS;

/** The `rulings/{id}` document: a decision as `playerId` may see it. */
export interface Ruling {
  id: string;
  playerId: string;
  kind: RulingKind;
  /** The opponent, or the player whom `playerId` reported. Never the author of a report. */
  otherPlayerId: string | null;
  gameId: string | null;
  reportReason: ReportReason | null;
  credibilityDelta: number;
  ratingDelta: number;
  note: string | null;
  createdAt: Date;
}
