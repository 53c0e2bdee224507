import { describe, expect, test } from 'vitest';
import { getMatchPlayerIds } from './model';
import { decideMatch, finishTournament, withdrawTournamentEntry } from './progress';
import { getChampionId, rankTournamentEntries } from './standings';
import { createActiveTournament, getMatchBetween, recordWin } from './testFixtures';

const NO_WINNER = { winnerId: null, score: null };

function formatRound(tournament, round) {
  return tournament.matches
    .filter((match) => match.round === round)
    .map(({ playerAId, playerBId }) => `${playerAId ?? '?'}v${playerBId ?? '?'}`);
}

function getRankedSeeds(tournament) {
  return rankTournamentEntries(tournament).map(({ seed }) => seed);
}

describe('bracket', () => {
  test('of eleven gives seeds 1 to 5 byes, and opens with 8v9, 7v10 and 6v11', () => {
    const tournament = createActiveTournament('bracket', 11);
    expect(formatRound(tournament, 1)).toEqual(['8v9', '7v10', '6v11']);
    expect(formatRound(tournament, 2)).toEqual(['1v?', '4v5', '2v?', '3v?']);
  });

  test('of eleven keeps seed 1 waiting until 8v9 is played', () => {
    const tournament = createActiveTournament('bracket', 11);
    recordWin(tournament, 7, 10);
    expect(getMatchBetween(tournament, 1)).toMatchObject({ round: 2, status: 'waiting' });
    recordWin(tournament, 9, 8);
    expect(getMatchBetween(tournament, 1)).toMatchObject({ playerBId: '9', status: 'open' });
  });

  test.each(['before', 'after'])(
    'with a semifinal voided %s the other is played makes the winner of the other champion',
    (order) => {
      const tournament = createActiveTournament('bracket', 4);
      if (order === 'after') recordWin(tournament, 3, 2);
      decideMatch(tournament, getMatchBetween(tournament, 1, 4), NO_WINNER);
      if (order === 'before') recordWin(tournament, 3, 2);
      expect(getChampionId(tournament)).toBe('3');
    },
  );

  test('with both semifinals voided finishes without a champion', () => {
    const tournament = createActiveTournament('bracket', 4);
    decideMatch(tournament, getMatchBetween(tournament, 1, 4), NO_WINNER);
    decideMatch(tournament, getMatchBetween(tournament, 2, 3), NO_WINNER);
    expect([tournament.status, getChampionId(tournament)]).toEqual(['finished', null]);
  });

  test('gives a walkover to whoever reaches a player who withdrew while waiting', () => {
    const tournament = createActiveTournament('bracket', 3);
    withdrawTournamentEntry(tournament, '1');
    recordWin(tournament, 3, 2);
    expect(getMatchBetween(tournament, 1, 3)).toMatchObject({ status: 'walkover', winnerId: '3' });
  });

  test('ranks by round reached, then by seed', () => {
    const tournament = createActiveTournament('bracket', 4);
    recordWin(tournament, 4, 1);
    recordWin(tournament, 3, 2);
    recordWin(tournament, 4, 3);
    expect(getRankedSeeds(tournament)).toEqual([4, 3, 1, 2]);
  });
});

describe('round robin', () => {
  test('of three has three matches and one rest each', () => {
    const tournament = createActiveTournament('round_robin', 3);
    const restingIds = tournament.matches.flatMap((match) =>
      ['1', '2', '3'].filter((playerId) => !getMatchPlayerIds(match).includes(playerId)),
    );
    expect(tournament.matches.map(({ round }) => round)).toEqual([1, 2, 3]);
    expect(restingIds.sort()).toEqual(['1', '2', '3']);
  });

  test('breaks a tie by results among the tied before point difference', () => {
    const tournament = createActiveTournament('round_robin', 3);
    recordWin(tournament, 2, 1, 1);
    recordWin(tournament, 1, 3, 20);
    expect(getRankedSeeds(tournament)).toEqual([2, 1, 3]);
  });

  test('breaks a circular tie by point difference', () => {
    const tournament = createActiveTournament('round_robin', 3);
    recordWin(tournament, 1, 2, 1);
    recordWin(tournament, 2, 3, 2);
    recordWin(tournament, 3, 1, 9);
    expect(getRankedSeeds(tournament)).toEqual([3, 2, 1]);
  });

  test('breaks a complete tie by seed', () => {
    const tournament = createActiveTournament('round_robin', 3);
    recordWin(tournament, 3, 2);
    recordWin(tournament, 2, 1);
    recordWin(tournament, 1, 3);
    expect(getRankedSeeds(tournament)).toEqual([1, 2, 3]);
  });

  test('keeps the played matches of a withdrawn player and forfeits the rest', () => {
    const tournament = createActiveTournament('round_robin', 3);
    recordWin(tournament, 1, 2);
    withdrawTournamentEntry(tournament, '1');
    expect(getMatchBetween(tournament, 1, 2)).toMatchObject({ status: 'played', winnerId: '1' });
    expect(getMatchBetween(tournament, 1, 3)).toMatchObject({ status: 'walkover', winnerId: '3' });
  });

  test('has no champion if it ends before anyone wins', () => {
    const tournament = createActiveTournament('round_robin', 3);
    finishTournament(tournament);
    expect(getChampionId(tournament)).toBeNull();
  });
});
