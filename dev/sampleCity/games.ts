import { BADGE_LABELS, getEnumValues } from '@jabstep/shared';
import { logGame, playConfirmedGame } from '../actors';
import { createRandom } from '../random';
import type { SampleCourtIds, SamplePlayers } from './roster';
import { getRelativeDate } from './setting';

const HISTORY_DAY_COUNT = 28;
const HISTORY_GAME_COUNT = 70;

async function seedHistory(players: SamplePlayers, courtIds: SampleCourtIds): Promise<void> {
  const random = createRandom(2);
  // Earlier players in the roster are stronger.
  const roster = Object.values(players);
  const badgeKeys = getEnumValues(BADGE_LABELS).filter((badgeKey) => badgeKey !== 'lockdown');
  for (let gameIndex = 0; gameIndex < HISTORY_GAME_COUNT; gameIndex++) {
    const playedAt = getRelativeDate(
      -HISTORY_DAY_COUNT + (gameIndex * (HISTORY_DAY_COUNT - 8)) / HISTORY_GAME_COUNT,
    );
    const reporter = gameIndex % 4 === 0 ? players.regular : random.drawItem(roster);
    const opponent = random.drawItem(roster.filter((player) => player !== reporter));
    const isReporterWin =
      random.drawFraction() < 0.5 + 0.05 * (roster.indexOf(opponent) - roster.indexOf(reporter));
    const losingScore = random.drawInteger(9, 19);
    const gameId = await logGame(
      reporter,
      opponent,
      {
        reporterScore: isReporterWin ? 21 : losingScore,
        opponentScore: isReporterWin ? losingScore : 21,
        courtId: random.drawItem(Object.values(courtIds)),
        endorsements: [random.drawItem(badgeKeys)],
      },
      playedAt,
    );
    await opponent.call(
      'confirmGame',
      { gameId, endorsements: ['shot_maker', random.drawItem(badgeKeys)] },
      playedAt,
    );
  }
}

export async function seedGames(players: SamplePlayers, courtIds: SampleCourtIds): Promise<void> {
  const { regular, rival, maya, tj, luis, nia, sam } = players;
  await seedHistory(players, courtIds);
  await playConfirmedGame(rival, regular, { courtId: courtIds.gym }, getRelativeDate(-7));

  // A winning streak whose last game unlocks a badge.
  for (const [index, opponent] of [sam, nia, luis, maya, rival].entries()) {
    const playedAt = getRelativeDate(index - 6);
    const gameId = await logGame(
      regular,
      opponent,
      { opponentScore: 13 + index, courtId: courtIds.pier },
      playedAt,
    );
    await opponent.call('confirmGame', { gameId, endorsements: ['lockdown'] }, playedAt);
  }

  const disputedGameId = await logGame(
    regular,
    tj,
    { reporterScore: 11, opponentScore: 9 },
    getRelativeDate(-1),
  );
  await tj.call(
    'disputeGame',
    { gameId: disputedGameId, reason: 'We stopped at 9–9 when the lights went out.' },
    getRelativeDate(-0.9),
  );
  await logGame(
    maya,
    regular,
    { reporterScore: 18, opponentScore: 21, courtId: courtIds.greene },
    getRelativeDate(-0.5),
  );
  await logGame(
    regular,
    luis,
    { reporterScore: 15, opponentScore: 12, courtId: courtIds.dean },
    getRelativeDate(-0.1),
  );
}
