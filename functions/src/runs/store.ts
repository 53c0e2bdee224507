import {
  addMilliseconds,
  isWithinWindow,
  RUN_DURATION_MS,
  type ChallengeStatus,
  type Court,
  type RunHeadcount,
  type RunStatus,
} from '@jabstep/shared';
import { uniq } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { getTileId } from '../discover/tiles';
import { getCollection } from '../platform/firestore';
import type { Transaction } from '../platform/transaction';

/** The server-only `runs/{id}` document. A challenge is a run for two with an invitee. */
export interface Run {
  id: string;
  hostId: string;
  groupId: string | null;
  courtId: string;
  tileId: string;
  cityKey: string;
  startsAt: Date;
  timeZone: string;
  capacity: number;
  minRating: number | null;
  status: RunStatus;
  attendeeIds: string[];
  challenge: { inviteeId: string; status: ChallengeStatus } | null;
  createdAt: Date;

  // Derived from the fields above, for queries.
  /** The attendees and the invitee. */
  participantIds: string[];
  isActive: boolean;
}

export type RunFields = Omit<Run, 'participantIds' | 'isActive'>;

export const runs = getCollection<Run>('runs');
const runHeadcounts = getCollection<RunHeadcount>('runHeadcounts');

export function getCourtFields(court: Court): Pick<Run, 'courtId' | 'tileId' | 'cityKey'> {
  return { courtId: court.id, tileId: getTileId(court), cityKey: court.cityKey };
}

/** The only way to write a run: it derives `open` or `full` and publishes the headcount. */
export function saveRun(transaction: Transaction, run: RunFields): void {
  const { id, attendeeIds, capacity, groupId, challenge } = run;
  const isActive = run.status === 'open' || run.status === 'full';
  const activeStatus = attendeeIds.length >= capacity ? 'full' : 'open';
  const status = isActive ? activeStatus : run.status;
  const participantIds = challenge ? uniq([...attendeeIds, challenge.inviteeId]) : attendeeIds;
  transaction.set(runs.doc(id), { ...run, status, isActive, participantIds });
  transaction.set(runHeadcounts.doc(id), {
    headcount: attendeeIds.length,
    capacity,
    status,
    groupId,
  });
}

/** The stored status, except that a finished run is done before the sweep reaches it. */
export function getRunStatus(run: Run, now: Date): RunStatus {
  return run.isActive && !isWithinWindow(run.startsAt, RUN_DURATION_MS, now) ? 'done' : run.status;
}

/** A challenge that is unanswered at its start time has lapsed. */
export function hasLapsed(run: Run, now: Date): boolean {
  return run.challenge?.status === 'pending' && run.startsAt <= now;
}

/** Runs that are neither cancelled nor over. */
export function queryUpcomingRuns(now: Date): Query<Run> {
  return runs
    .where('isActive', '==', true)
    .where('startsAt', '>', addMilliseconds(now, -RUN_DURATION_MS));
}

export function queryOwnUpcomingRuns(playerId: string, now: Date): Query<Run> {
  return queryUpcomingRuns(now).where('participantIds', 'array-contains', playerId);
}
