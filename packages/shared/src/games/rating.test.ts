import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getBadgeLevel } from './badges';
import { advanceStreak, calculateRatingChange } from './rating';

function createSide(rating, ratedGameCount, credibility = 50) {
  return { rating, ratedGameCount, credibility };
}

const sideArbitrary = fc.record({
  rating: fc.integer({ min: 0, max: 3000 }),
  ratedGameCount: fc.nat(40),
  credibility: fc.nat(100),
});

test.each([
  [createSide(1000, 0), createSide(1000, 0), 16, -16],
  [createSide(1000, 19), createSide(1100, 19, 100), 30, -20],
  [createSide(1000, 20), createSide(1000, 0), 10, -16],
  [createSide(1700, 20), createSide(1000, 0), 0, -1],
])('%o beating %o gives %i and %i', (winner, loser, winnerDelta, loserDelta) => {
  expect(calculateRatingChange(winner, loser)).toMatchObject({ winnerDelta, loserDelta });
});

test('a base gain of 25 against credibility 8 rounds 14.5 up', () => {
  expect(calculateRatingChange(createSide(1000, 0), createSide(1221, 0, 8))).toMatchObject({
    baseGain: 25,
    winnerDelta: 15,
  });
});

test('a loss that rounds to nothing is positive zero', () => {
  expect(calculateRatingChange(createSide(3000, 0), createSide(1000, 0)).loserDelta).toBe(0);
});

test('the loss does not depend on either credibility', () => {
  fc.assert(
    fc.property(sideArbitrary, sideArbitrary, (winner, loser) => {
      const expected = calculateRatingChange(
        { ...winner, credibility: 50 },
        { ...loser, credibility: 50 },
      );
      expect(calculateRatingChange(winner, loser).loserDelta).toBe(expected.loserDelta);
    }),
  );
});

test('beating a higher-rated player never pays less', () => {
  fc.assert(
    fc.property(sideArbitrary, sideArbitrary, fc.nat(500), (winner, loser, ratingIncrease) => {
      const strongerLoser = { ...loser, rating: loser.rating + ratingIncrease };
      expect(calculateRatingChange(winner, strongerLoser).winnerDelta).toBeGreaterThanOrEqual(
        calculateRatingChange(winner, loser).winnerDelta,
      );
    }),
  );
});

test.each([
  [0, true, 1],
  [3, true, 4],
  [-2, true, 1],
  [3, false, -1],
  [-2, false, -3],
])('streak %i with isWin=%s becomes %i', (streak, isWin, expected) => {
  expect(advanceStreak(streak, isWin)).toBe(expected);
});

test.each([
  [4, 'none'],
  [5, 'bronze'],
  [14, 'bronze'],
  [15, 'silver'],
  [40, 'gold'],
  [99, 'gold'],
  [100, 'hall_of_fame'],
])('%i endorsements are level %s', (count, expected) => {
  expect(getBadgeLevel(count)).toBe(expected);
});
