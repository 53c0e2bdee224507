import {
  addMilliseconds,
  MAX_RADIUS_KM,
  WEEK_MS,
  type ActionInput,
  type RunSummary,
} from '@jabstep/shared';
import { mean } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import type { Handler } from '../api/context';
import { getTileId, listCourtPins, readTiles } from '../discover/tiles';
import { readVisibleGroup } from '../groups/store';
import { MAX_IN_VALUES, readDocument, readQuery } from '../platform/firestore';
import { readPage } from '../platform/pagination';
import { Refusal } from '../platform/refusal';
import { readPlayers } from '../privacy/lookup';
import { canSeeLocation, createPlayerCard, isAvailable } from '../privacy/policy';
import type { Viewer } from '../privacy/viewer';
import { hasLapsed, queryOwnUpcomingRuns, queryUpcomingRuns, runs, type Run } from './store';
import { summarizeVisibleRuns } from './views';

const RUN_PAGE_SIZE = 20;
const MIN_RATINGS_FOR_AVERAGE = 3;

interface RunSource {
  query: Query<Run>;
  /** If set, results at other courts are dropped. */
  courtIds?: Set<string>;
}

/** Returns `null` if the scope cannot contain a run. */
async function selectRunSource(
  viewer: Viewer,
  { scope, scopeId, lat, lng }: ActionInput<'listRuns'>,
  now: Date,
): Promise<RunSource | null> {
  const upcomingRuns = queryUpcomingRuns(now);
  switch (scope) {
    case 'mine':
      return { query: queryOwnUpcomingRuns(viewer.id, now) };
    case 'past':
      return {
        query: runs
          .where('hostId', '==', viewer.id)
          .where('startsAt', '>', addMilliseconds(now, -WEEK_MS))
          .where('startsAt', '<=', now),
      };
    case 'my_groups':
      return viewer.groupIds.length > 0
        ? { query: upcomingRuns.where('groupId', 'in', viewer.groupIds) }
        : null;
    case 'group':
      if (!scopeId) throw new Refusal('group_not_found');
      await readVisibleGroup(viewer, scopeId);
      return { query: upcomingRuns.where('groupId', '==', scopeId) };
    case 'court':
      if (!scopeId) throw new Refusal('court_not_found');
      return { query: upcomingRuns.where('courtId', '==', scopeId) };
    case 'nearby': {
      if (lat === undefined || lng === undefined)
        return { query: upcomingRuns.where('cityKey', '==', viewer.cityKey) };
      const tiles = await readTiles({ lat, lng }, MAX_RADIUS_KM);
      const pins = listCourtPins(tiles, { lat, lng }, MAX_RADIUS_KM);
      const tileIds = [...new Set(pins.map(getTileId))].slice(0, MAX_IN_VALUES);
      if (tileIds.length === 0) return null;
      return {
        query: upcomingRuns.where('tileId', 'in', tileIds),
        courtIds: new Set(pins.map(({ id }) => id)),
      };
    }
  }
}

export const listRuns: Handler<'listRuns'> = async (input, { viewer, now }) => {
  const source = await selectRunSource(viewer, input, now);
  if (!source) return { runs: [], nextCursor: null };
  const { items, nextCursor } = await readPage(source.query, {
    orderBy: 'startsAt',
    pageSize: RUN_PAGE_SIZE,
    cursor: input.cursor,
  });
  const candidates = items.filter(
    (run) => !hasLapsed(run, now) && (source.courtIds?.has(run.courtId) ?? true),
  );
  return { runs: await summarizeVisibleRuns(viewer, candidates, now), nextCursor };
};

export async function listOwnNextRuns(
  viewer: Viewer,
  limit: number,
  now: Date,
): Promise<RunSummary[]> {
  const ownRuns = await readQuery(
    queryOwnUpcomingRuns(viewer.id, now).orderBy('startsAt').limit(limit),
  );
  return summarizeVisibleRuns(
    viewer,
    ownRuns.filter((run) => !hasLapsed(run, now)),
    now,
  );
}

export const getRun: Handler<'getRun'> = async ({ runId }, { viewer, now }) => {
  const run = await readDocument(runs.doc(runId));
  if (!run) throw new Refusal('run_not_found');
  const [[summary], playersById] = await Promise.all([
    summarizeVisibleRuns(viewer, [run], now),
    readPlayers(viewer, run.attendeeIds),
  ]);
  if (!summary || playersById.get(run.hostId)?.status === 'suspended')
    throw new Refusal('run_not_found');

  const attendees = run.attendeeIds
    .flatMap((id) => playersById.get(id) ?? [])
    .filter((player) =>
      summary.isAttending || player.id === run.hostId
        ? isAvailable(viewer, player)
        : canSeeLocation(viewer, player),
    )
    .map((player) => createPlayerCard(viewer, player.id, player));
  const ratings = attendees.flatMap((card) => card.profile?.rating ?? []);
  return {
    ...summary,
    attendees,
    averageRating: ratings.length >= MIN_RATINGS_FOR_AVERAGE ? Math.round(mean(ratings)) : null,
  };
};
