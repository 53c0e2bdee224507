import type { RunSummary } from '@jabstep/shared';
import { courts, summarizeCourt } from '../courts/store';
import { canSeeGroup, groups, type Group } from '../groups/store';
import { readDocumentsById } from '../platform/firestore';
import { readPlayers } from '../privacy/lookup';
import { createPlayerCard } from '../privacy/policy';
import type { Viewer } from '../privacy/viewer';
import { getRunStatus, hasLapsed, type Run } from './store';

/** A host's suspension or deletion cancels their runs, so lists need not read the host. */
export function canSeeRun(viewer: Viewer, run: Run, group: Group | undefined): boolean {
  if (viewer.blockedIds.has(run.hostId)) return false;
  if (run.challenge) return run.participantIds.includes(viewer.id);
  return run.groupId === null || (group !== undefined && canSeeGroup(viewer, group));
}

/** Summarizes the runs that `viewer` may see and drops the others. */
export async function summarizeVisibleRuns(
  viewer: Viewer,
  candidates: Run[],
  now: Date,
): Promise<RunSummary[]> {
  const [playersById, courtsById, groupsById] = await Promise.all([
    readPlayers(
      viewer,
      candidates.flatMap((run) => (run.challenge ? [run.hostId, run.challenge.inviteeId] : [])),
    ),
    readDocumentsById(
      courts,
      candidates.map((run) => run.courtId),
    ),
    readDocumentsById(
      groups,
      candidates.map((run) => run.groupId),
    ),
  ]);
  const getCard = (playerId: string) =>
    createPlayerCard(viewer, playerId, playersById.get(playerId));

  return candidates.flatMap((run): RunSummary[] => {
    const { id, hostId, challenge, timeZone, capacity, minRating } = run;
    const court = courtsById.get(run.courtId);
    const group = run.groupId ? groupsById.get(run.groupId) : undefined;
    if (!canSeeRun(viewer, run, group)) return [];
    return [
      {
        id,
        timeZone,
        capacity,
        minRating,
        hostId,
        court: court ? summarizeCourt(court) : null,
        group: group ? { id: group.id, name: group.name } : null,
        startsAt: run.startsAt.toISOString(),
        headcount: run.attendeeIds.length,
        status: getRunStatus(run, now),
        isAttending: run.attendeeIds.includes(viewer.id),
        challenge: challenge && {
          status: hasLapsed(run, now) ? 'lapsed' : challenge.status,
          opponent: getCard(hostId === viewer.id ? challenge.inviteeId : hostId),
        },
      },
    ];
  });
}
