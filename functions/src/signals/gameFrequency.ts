import { DAY_MS, formatCount, formatSignedNumber, HOUR_MS, isWithinWindow } from '@jabstep/shared';
import { groupBy } from 'es-toolkit';
import type { Detector } from './finding';
import { listOpponentIds, sumRatingDeltas, type SignalGame } from './inputs';

/** Returns the games of the latest span of `windowMs` that holds at least `minGames` of them. */
function findBusyWindow(
  gamesNewestFirst: SignalGame[],
  minGames: number,
  windowMs: number,
): SignalGame[] | null {
  for (const [index, { resolvedAt: windowEnd }] of gamesNewestFirst.entries()) {
    const oldestRequiredGame = gamesNewestFirst[index + minGames - 1];
    if (!oldestRequiredGame) break;
    if (isWithinWindow(oldestRequiredGame.resolvedAt, windowMs, windowEnd)) {
      return gamesNewestFirst
        .slice(index)
        .filter((game) => isWithinWindow(game.resolvedAt, windowMs, windowEnd));
    }
  }
  return null;
}

export const detectMaxedPair: Detector = ({ confirmedGames }, { maxedPair }) => {
  const ratedGames = confirmedGames.filter((game) => game.ratingDelta !== null);
  const games = Object.values(groupBy(ratedGames, (game) => game.opponentId))
    .map((pairGames) =>
      findBusyWindow(pairGames, maxedPair.minRatedGames, maxedPair.windowDays * DAY_MS),
    )
    .find((windowGames) => windowGames !== null);
  if (!games) return null;
  return {
    evidence:
      `Played ${games.length} rated games against one opponent in ${maxedPair.windowDays} days, ` +
      `for a rating change of ${formatSignedNumber(sumRatingDeltas(games))}.`,
    relatedPlayerIds: listOpponentIds(games),
  };
};

export const detectVolume: Detector = ({ confirmedGames }, { volume }) => {
  const games = findBusyWindow(confirmedGames, volume.minGames, volume.windowHours * HOUR_MS);
  if (!games) return null;
  const opponentIds = listOpponentIds(games);
  return {
    evidence:
      `Had ${games.length} games confirmed in ${volume.windowHours} hours, ` +
      `against ${formatCount(opponentIds.length, 'opponent')}.`,
    relatedPlayerIds: opponentIds,
  };
};
