import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../time';
import { addLadderChallenge, findLadderRefusal } from './ladder';
import { getMatchPlayerIds, getRemainingPlayerIds, isFeederOf, isMatchDecided } from './model';
import { decideMatch, finishTournament, withdrawTournamentEntry } from './progress';
import { rankTournamentEntries } from './standings';
import { createActiveTournament, NOW } from './testFixtures';

const PLAYER_COUNTS = Array.from({ length: 31 }, (_, index) => index + 2);
const RUNS_PER_SIZE = 5;
const LADDER_STEP_COUNT = 30;

/** Returns the players and hoops that `matches` books twice at once. */
function findDoubleBookings({ matchMinutes }, matches) {
  const busyUntil = new Map();
  const doubleBookings = [];
  for (const match of matches.toSorted((first, second) => first.scheduledAt - second.scheduledAt)) {
    const startMs = match.scheduledAt.getTime();
    for (const resource of [...getMatchPlayerIds(match), `hoop ${match.hoop}`]) {
      if (busyUntil.get(resource) > startMs) doubleBookings.push(resource);
      busyUntil.set(resource, startMs + matchMinutes * MINUTE_MS);
    }
  }
  return doubleBookings;
}

function applyRandomEvent(tournament, drawItem) {
  const openMatches = tournament.matches.filter(({ status }) => status === 'open');
  expect(openMatches.length).toBeGreaterThan(0);
  const match = drawItem(openMatches);
  const winnerId = drawItem(getMatchPlayerIds(match));
  const event = drawItem(['withdrawal', 'void', 'walkover', ...Array(9).fill('game')]);
  if (event === 'withdrawal')
    withdrawTournamentEntry(tournament, drawItem(getRemainingPlayerIds(tournament)));
  if (event === 'void') decideMatch(tournament, match, { winnerId: null, score: null });
  if (event === 'walkover') decideMatch(tournament, match, { winnerId, score: null });
  if (event === 'game')
    decideMatch(tournament, match, { winnerId, score: { winner: 11, loser: 7 } });
}

function addAllowedChallenges(ladder, drawItem) {
  const playerIds = getRemainingPlayerIds(ladder);
  for (const challengerId of playerIds.toReversed()) {
    const defenderIds = playerIds.filter((id) => !findLadderRefusal(ladder, challengerId, id));
    if (defenderIds.length > 0)
      addLadderChallenge(ladder, challengerId, drawItem(defenderIds), NOW);
  }
}

/** Calls `simulate` with a seeded function that draws one item of an array. */
function assertForRandomRuns(simulate) {
  const property = fc.property(fc.noBias(fc.infiniteStream(fc.nat())), (integers) =>
    simulate((items) => items[integers.next().value % items.length]),
  );
  fc.assert(property, { numRuns: RUNS_PER_SIZE });
}

describe.each(PLAYER_COUNTS)('with %d players', (playerCount) => {
  test.each(['bracket', 'round_robin'])('a %s finishes with nobody booked twice', (format) => {
    assertForRandomRuns((drawItem) => {
      const tournament = createActiveTournament(format, playerCount, {
        hoopCount: drawItem([1, 2, 3, 7, 16]),
        matchMinutes: drawItem([5, 20, 45, 120]),
        startTime: drawItem(['00:00', '18:00', '23:30']),
      });
      while (tournament.status === 'active') applyRandomEvent(tournament, drawItem);
      expect(tournament.matches.every(isMatchDecided)).toBe(true);
      expect(findDoubleBookings(tournament, tournament.matches)).toEqual([]);
    });
  });

  test('a ladder finishes with nobody booked twice and everyone ranked once', () => {
    assertForRandomRuns((drawItem) => {
      const ladder = createActiveTournament('ladder', playerCount, { hoopCount: drawItem([1, 3]) });
      for (let step = 0; step < LADDER_STEP_COUNT && ladder.status === 'active'; step++) {
        addAllowedChallenges(ladder, drawItem);
        const challenges = ladder.matches.filter((match) => !isMatchDecided(match));
        expect(findDoubleBookings(ladder, challenges)).toEqual([]);
        applyRandomEvent(ladder, drawItem);
      }
      finishTournament(ladder);
      expect(ladder.matches.every(isMatchDecided)).toBe(true);
      expect(new Set(rankTournamentEntries(ladder).map(({ seed }) => seed)).size).toBe(playerCount);
    });
  });

  test('a round robin has every pairing once', () => {
    const { matches } = createActiveTournament('round_robin', playerCount);
    const pairIds = new Set(matches.map((match) => getMatchPlayerIds(match).sort().join()));
    const expectedCount = (playerCount * (playerCount - 1)) / 2;
    expect([matches.length, pairIds.size]).toEqual([expectedCount, expectedCount]);
  });

  test('a bracket schedules no match before those that feed it', () => {
    const { matches } = createActiveTournament('bracket', playerCount, { hoopCount: 16 });
    const earlyMatches = matches.filter((match) =>
      matches.some((other) => isFeederOf(other, match) && other.scheduledAt >= match.scheduledAt),
    );
    expect(earlyMatches).toEqual([]);
  });
});
