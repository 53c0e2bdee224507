import type { CourtSummary } from '../courts/model';
import type { PlayerCard } from '../players/model';
import { HOUR_MS } from '../time';

export const RUN_DURATION_MS = 3 * HOUR_MS;
export const RUN_CAPACITY = { min: 2, max: 30 } as const;

export type RunStatus = 'open' | 'full' | 'cancelled' | 'done';
export type ChallengeStatus = 'pending' | 'accepted' | 'declined' | 'lapsed';

/** The `runHeadcounts/{runId}` document: the part of a run that clients listen to. */
export interface RunHeadcount {
  id: string;
  headcount: number;
  capacity: number;
  status: RunStatus;
  groupId: string | null;
}

export interface RunSummary {
  id: string;
  hostId: string;
  /** `null` if a moderator removed the court. */
  court: CourtSummary | null;
  group: { id: string; name: string } | null;
  startsAt: string;
  timeZone: string;
  capacity: number;
  headcount: number;
  minRating: number | null;
  status: RunStatus;
  isAttending: boolean;
  /** Set if the run is a challenge. `opponent` is the participant who is not the viewer. */
  challenge: { status: ChallengeStatus; opponent: PlayerCard } | null;
}

export interface RunDetails extends RunSummary {
  /** The attendees whom the viewer may see. */
  attendees: PlayerCard[];
  averageRating: number | null;
}
