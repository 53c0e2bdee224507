import {
  CASE_KINDS,
  CREDIBILITY_HOLD_THRESHOLD,
  REPORT_REASON_LABELS,
  SIGNAL_LABELS,
  type CaseKind,
  type Game,
  type HoldReview,
  type Report,
  type Signal,
} from '@jabstep/shared';
import { orderBy, where, type QueryConstraint } from 'firebase/firestore';
import { Flag, Gavel, OctagonPause, Radar, type LucideIcon } from 'lucide-react';

export interface QueueItem {
  id: string;
  playerId: string;
  /** The player who disputed or reported, if there is one. */
  complainantId: string | null;
  label: string;
  summary: string | null;
  openedAt: Date;
}

interface QueueDefinition {
  title: string;
  caseTitle: string;
  description: string;
  path: string;
  icon: LucideIcon;
  collectionPath: string;
  /** Selects the open cases, oldest first. */
  constraints: QueryConstraint[];
  createItem(document: unknown): QueueItem;
}

const OPEN_OLDEST_FIRST = [where('status', '==', 'open'), orderBy('createdAt')];

export const QUEUES: Record<CaseKind, QueueDefinition> = {
  dispute: {
    title: 'Disputes',
    caseTitle: 'Dispute',
    description: 'Games that an opponent refused. No rating moves until you rule.',
    path: '/',
    icon: Gavel,
    collectionPath: 'games',
    constraints: [where('status', '==', 'disputed'), orderBy('disputedAt')],
    createItem: (game: Game) => ({
      id: game.id,
      playerId: game.reporterId,
      complainantId: game.opponentId,
      label: `${game.reporterScore}–${game.opponentScore}`,
      summary: game.disputeReason,
      openedAt: game.disputedAt ?? game.createdAt,
    }),
  },
  report: {
    title: 'Reports',
    caseTitle: 'Report',
    description: 'Players, games and messages that someone reported.',
    path: '/reports/',
    icon: Flag,
    collectionPath: 'reports',
    constraints: OPEN_OLDEST_FIRST,
    createItem: (report: Report) => ({
      id: report.id,
      playerId: report.targetPlayerId,
      complainantId: report.reporterId,
      label: REPORT_REASON_LABELS[report.reason],
      summary: report.note,
      openedAt: report.createdAt,
    }),
  },
  hold: {
    title: 'Holds',
    caseTitle: 'Credibility hold',
    description: 'Players who cannot log games until you review them.',
    path: '/holds/',
    icon: OctagonPause,
    collectionPath: 'holdReviews',
    constraints: [orderBy('createdAt')],
    createItem: (review: HoldReview) => ({
      id: review.id,
      playerId: review.id,
      complainantId: null,
      label: 'On hold',
      summary: `A penalty left their credibility below ${CREDIBILITY_HOLD_THRESHOLD}.`,
      openedAt: review.createdAt,
    }),
  },
  signal: {
    title: 'Signals',
    caseTitle: 'Signal',
    description: 'Unusual patterns of results. Honest players can raise one too.',
    path: '/signals/',
    icon: Radar,
    collectionPath: 'signals',
    constraints: OPEN_OLDEST_FIRST,
    createItem: (signal: Signal) => ({
      id: signal.id,
      playerId: signal.playerId,
      complainantId: null,
      label: SIGNAL_LABELS[signal.kind],
      summary: signal.evidence,
      openedAt: signal.createdAt,
    }),
  },
};

export function parseCaseKind(text: string | null): CaseKind | undefined {
  return CASE_KINDS.find((kind) => kind === text);
}
