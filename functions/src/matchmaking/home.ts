import { DAY_MS, isWithinWindow } from '@jabstep/shared';
import type { Handler } from '../api/context';
import { runTransaction } from '../platform/transaction';
import { savePlayer } from '../players/store';
import type { Viewer } from '../privacy/viewer';
import { listOwnNextRuns } from '../runs/listing';
import { listUpcomingMatches } from '../tournaments/upcomingMatches';
import { readCityRank } from './cityRanking';
import { findMatchups } from './matchups';

const HOME_RUN_COUNT = 3;
const HOME_MATCH_COUNT = 1;
const HOME_MATCHUP_COUNT = 1;

async function recordDailyActivity(viewer: Viewer, now: Date): Promise<void> {
  if (isWithinWindow(viewer.lastActiveAt, DAY_MS, now)) return;
  await runTransaction((transaction) => savePlayer(transaction, viewer.id, { lastActiveAt: now }));
}

export const getHome: Handler<'getHome'> = async (_input, { viewer, now }) => {
  const [cityRank, runs, matches, matchups] = await Promise.all([
    readCityRank(viewer),
    listOwnNextRuns(viewer, HOME_RUN_COUNT, now),
    listUpcomingMatches(viewer, { limit: HOME_MATCH_COUNT }, now),
    findMatchups(viewer, HOME_MATCHUP_COUNT, now),
    recordDailyActivity(viewer, now),
  ]);
  return { cityRank, runs, matches, matchups };
};
