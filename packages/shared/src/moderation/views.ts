import type { Game } from '../games/model';
import type { Player, PlayerCard } from '../players/model';
import type { Signal } from '../signals';
import type { Report, ReportReason } from '../social/model';
import type { Serialized } from '../time';
import type { AuditEntry, Ruling } from './model';

/** What moderators see of a player. It excludes their location, friends and groups. */
export const PLAYER_SUMMARY_FIELDS = [
  'id',
  'displayName',
  'avatarUrl',
  'homeCity',
  'rating',
  'credibility',
  'wins',
  'losses',
  'status',
  'suspensionReason',
  'heldAt',
  'createdAt',
] as const;
export type PlayerSummary = Serialized<Pick<Player, (typeof PLAYER_SUMMARY_FIELDS)[number]>>;

export type PlayerLabel = Pick<Player, 'id' | 'displayName'>;

export interface ReviewedGame extends Serialized<Game> {
  /** Withheld: a court reveals where someone plays, and no ruling depends on it. */
  courtId: null;
  reporter: PlayerLabel;
  opponent: PlayerLabel;
  isReversed: boolean;
}

export interface ReviewedReport extends Serialized<Report> {
  reporter: PlayerLabel;
}

export interface AuditLogItem extends Serialized<AuditEntry> {
  /** `null` for an operator command or a deleted account. */
  moderatorEmail: string | null;
  /** The court's name or the account's e-mail, if the subject is one and still exists. */
  subjectName: string | null;
  players: PlayerLabel[];
}

/** A player with their latest disputes and the latest reports about them. */
export interface ConductRecord {
  player: PlayerSummary;
  disputeCount: number;
  disputes: ReviewedGame[];
  reportCount: number;
  reports: ReviewedReport[];
}

export type CaseEvidence =
  | { kind: 'dispute'; game: ReviewedGame }
  | { kind: 'report'; report: ReviewedReport; game: ReviewedGame | null; isPenalized: boolean }
  | { kind: 'hold'; player: PlayerSummary; penalties: Serialized<Ruling>[] }
  | { kind: 'signal'; signal: Serialized<Signal> };

export interface CaseDetails {
  evidence: CaseEvidence;
  isOpen: boolean;
  /** Whether the calling moderator is part of the case. */
  hasConflict: boolean;
  /** The accused player, then the counterpart if the case has one. */
  parties: ConductRecord[];
  /** Further reporters of the incident, or further opponents that a signal names. */
  otherPlayers: PlayerSummary[];
  /** The latest audit entry about a closed case. */
  decision: AuditLogItem | null;
}

export interface OwnRuling extends Serialized<Ruling> {
  otherPlayer: PlayerCard | null;
}

/** A dispute that the player is part of, or a report that they filed. */
export interface OwnOpenCase {
  id: string;
  kind: 'dispute' | 'report';
  otherPlayer: PlayerCard;
  reportReason: ReportReason | null;
  createdAt: string;
}
