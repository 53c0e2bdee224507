import {
  getCalendarDate,
  isMatchPlayer,
  LADDER_REACH,
  type ActionInput,
  type MatchDetails,
} from '@jabstep/shared';
import { playConfirmedGame, type Actor } from '../actors';
import { createRandom } from '../random';
import type { SamplePlayers } from './roster';
import { getRelativeDate, SAMPLE_CITY } from './setting';

export async function seedTournaments(players: SamplePlayers, groupId: string): Promise<void> {
  const { regular: admin, rival, maya, tj, luis, nia, sam, ant, ghost } = players;
  const { timeZone } = SAMPLE_CITY;
  const random = createRandom(3);

  async function createDraft(
    details: Partial<ActionInput<'createTournament'>>,
    entrants: Actor[],
    startDayOffset: number,
  ): Promise<string> {
    const startsOn = getCalendarDate(getRelativeDate(startDayOffset), timeZone);
    const { id: tournamentId } = await admin.call(
      'createTournament',
      { ...details, groupId, startsOn, timeZone },
      getRelativeDate(-20),
    );
    for (const entrant of entrants) await entrant.call('enterTournament', { tournamentId });
    return tournamentId;
  }

  function startTournament(tournamentId: string, dayOffset: number): Promise<void> {
    return admin.call('startTournament', { tournamentId }, getRelativeDate(dayOffset));
  }

  /** The admin advances by walkover, because the screen scenarios rely on their latest games. */
  async function playMatch(match: MatchDetails, playedAt: Date): Promise<void> {
    // Earlier players in the roster are stronger.
    const [winner, loser] = Object.values(players).filter(({ id }) => isMatchPlayer(match, id));
    if (!winner || !loser) throw new Error(`Expected two sample players in matchId=${match.id}`);
    if (winner === admin) {
      await admin.call('awardWalkover', { matchId: match.id, winnerId: admin.id }, playedAt);
      return;
    }
    const score = { reporterScore: 11, opponentScore: random.drawInteger(4, 9) };
    await playConfirmedGame(winner, loser, { ...score, tournamentMatchId: match.id }, playedAt);
  }

  async function playOpenMatches(tournamentId: string, lastRound: number, dayOffset: number) {
    const playedAt = getRelativeDate(dayOffset);
    const { matches } = await admin.call('getTournament', { tournamentId }, playedAt);
    for (const match of matches) {
      if (match.status === 'open' && match.round <= lastRound) await playMatch(match, playedAt);
    }
  }

  /** The last player of the ladder challenges the highest player in reach. */
  async function createChallenge(tournamentId: string, dayOffset: number): Promise<void> {
    const { standings } = await admin.call('getTournament', { tournamentId });
    const challenger = Object.values(players).find(({ id }) => id === standings.at(-1)?.id);
    await challenger?.call(
      'createLadderChallenge',
      { tournamentId, playerId: standings.at(-1 - LADDER_REACH)?.id },
      getRelativeDate(dayOffset),
    );
  }

  const roundRobinId = await createDraft(
    { name: 'Night League', format: 'round_robin' },
    [tj, luis, nia, sam, ant],
    -7,
  );
  await startTournament(roundRobinId, -8);
  await playOpenMatches(roundRobinId, Infinity, -6.5);

  const ladderId = await createDraft(
    { name: 'Gym Ladder', format: 'ladder', hoopCount: 1 },
    Object.values(players),
    -5,
  );
  await startTournament(ladderId, -5);
  await createChallenge(ladderId, -4);
  await playOpenMatches(ladderId, 1, -3);
  await createChallenge(ladderId, 0);

  const bracketId = await createDraft(
    { name: 'Winter Ones', format: 'bracket', startTime: '13:00', matchMinutes: 30 },
    [admin, maya, tj, luis, nia, sam, ant],
    1,
  );
  await startTournament(bracketId, -1);
  await playOpenMatches(bracketId, 1, -0.4);

  await createDraft({ name: 'Spring Open', format: 'bracket' }, [rival, maya, ghost], 60);
}
