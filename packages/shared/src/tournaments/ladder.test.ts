import { expect, test } from 'vitest';
import { addMilliseconds, WEEK_MS } from '../time';
import {
  addLadderChallenge,
  findLadderRefusal,
  MAX_LADDER_RESULTS,
  removeLapsedChallenges,
} from './ladder';
import { getRemainingPlayerIds } from './model';
import { withdrawTournamentEntry } from './progress';
import { createActiveTournament, NOW, recordWin } from './testFixtures';

function createLadderWithChallenge(settings) {
  const ladder = createActiveTournament('ladder', 5, settings);
  addLadderChallenge(ladder, '4', '1', NOW);
  return ladder;
}

test.each([
  ['5', '2', null],
  ['5', '1', 'ladder_out_of_reach'],
  ['2', '3', 'ladder_out_of_reach'],
  ['6', '5', 'not_entered'],
])('a challenge from place %s to place %s has refusal %s', (challengerId, defenderId, expected) => {
  const ladder = createActiveTournament('ladder', 5);
  expect(findLadderRefusal(ladder, challengerId, defenderId)).toBe(expected);
});

test('a withdrawn player does not count towards the reach', () => {
  const ladder = createActiveTournament('ladder', 5);
  withdrawTournamentEntry(ladder, '3');
  expect(findLadderRefusal(ladder, '5', '1')).toBeNull();
});

test.each([
  ['4', '3'],
  ['2', '1'],
])('%s cannot challenge %s while either has an open challenge', (challengerId, defenderId) => {
  const ladder = createLadderWithChallenge();
  expect(findLadderRefusal(ladder, challengerId, defenderId)).toBe('ladder_busy');
});

test('a winning challenger swaps places with the defender', () => {
  const ladder = createLadderWithChallenge();
  recordWin(ladder, 4, 1);
  expect(getRemainingPlayerIds(ladder)).toEqual(['4', '2', '3', '1', '5']);
});

test('a winning defender changes no place', () => {
  const ladder = createLadderWithChallenge();
  recordWin(ladder, 1, 4);
  expect(getRemainingPlayerIds(ladder)).toEqual(['1', '2', '3', '4', '5']);
});

test.each([
  [WEEK_MS - 1, 1],
  [WEEK_MS, 0],
])('%d ms after a challenge, %d remain', (elapsedMs, expectedCount) => {
  const ladder = createLadderWithChallenge({ startsOn: '2027-06-01' });
  removeLapsedChallenges(ladder, addMilliseconds(NOW, elapsedMs));
  expect(ladder.matches).toHaveLength(expectedCount);
});

test('a challenge made before the start date lapses seven days after the start', () => {
  const ladder = createLadderWithChallenge({ startsOn: '2027-07-01' });
  expect(ladder.matches[0].lapsesAt).toEqual(new Date('2027-07-08T18:00:00Z'));
});

test('old results are dropped while the totals stay', () => {
  const ladder = createActiveTournament('ladder', 2);
  const challengeCount = MAX_LADDER_RESULTS + 10;
  for (let index = 0; index < challengeCount; index++) {
    addLadderChallenge(ladder, '2', '1', NOW);
    recordWin(ladder, 1, 2);
  }
  expect(ladder.matches).toHaveLength(MAX_LADDER_RESULTS + 1);
  expect(ladder.entries[0].points).toBe(challengeCount);
});
