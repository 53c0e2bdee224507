import type { Player, RunSummary } from '@jabstep/shared';
import { courts, summarizeCourt } from '../courts/store';
import { canSeeGroup, groups, type Group } from '../groups/store';
import { readDocumentsById } from '../platform/firestore';
import { readPlayers } from '../privacy/lookup';
import { createPlayerCard, isAvailable } from '../privacy/policy';
import type { Viewer } from '../privacy/viewer';
import { getRunStatus, hasLapsed, type Run } from './store';

export function canSeeRun(
  viewer: Viewer,
  run: Run,
  host: Player | undefined,
  group: Group | undefined,
): boolean {
  // Participants can still see that a deleted host's run was cancelled.
  const isParticipant = run.participantIds.includes(viewer.id);
  if (host?.status === 'deleted') return isParticipant;
  if (!host || !isAvailable(viewer, host)) return false;
  if (run.challenge) return isParticipant;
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
      candidates.flatMap((run) => [run.hostId, run.challenge?.inviteeId ?? null]),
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
    if (!canSeeRun(viewer, run, playersById.get(hostId), group)) return [];
    return [
      {
        id,
        timeZone,
        capacity,
        minRating,
        host: getCard(hostId),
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
