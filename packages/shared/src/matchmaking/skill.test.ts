import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MAX_SCORE } from '../games/model';
import { calculateSkillDelta, calculateWinChance, isEvenMatchup } from './skill';

/** The delta for a 21–15 win between two equal players with 20 games, unless overridden. */
function calculateDelta(player = {}, opponent = {}) {
  const defaults = { skill: 1000, ratedGameCount: 20 };
  return calculateSkillDelta(
    { ...defaults, score: 21, ...player },
    { ...defaults, score: 15, ...opponent },
  );
}

describe('calculateSkillDelta', () => {
  test('matches a worked example', () => {
    // 1750 × (1/25) / (1 + 2/25) × (1 / (1 + 10^−0.5) − 0.5)
    expect(calculateDelta()).toBeCloseTo(16.835, 2);
  });

  test('pays more for a wider margin', () => {
    expect(calculateDelta({}, { score: 5 })).toBeGreaterThan(calculateDelta());
  });

  test('pays more for the same score ratio in a longer game', () => {
    expect(calculateDelta()).toBeGreaterThan(calculateDelta({ score: 7 }, { score: 5 }));
  });

  test('pays barely more for 50–0 than for 21–0', () => {
    expect(
      calculateDelta({ score: 50 }, { score: 0 }) - calculateDelta({}, { score: 0 }),
    ).toBeLessThan(1);
  });

  test('lowers a heavy favourite who barely wins', () => {
    expect(calculateDelta({ skill: 1400 }, { score: 19 })).toBeLessThan(0);
  });

  test('moves a newcomer further', () => {
    expect(calculateDelta({ ratedGameCount: 0 })).toBeGreaterThan(calculateDelta());
  });

  test('moves less against a newcomer', () => {
    expect(calculateDelta({}, { ratedGameCount: 0 })).toBeLessThan(calculateDelta());
  });

  test("stops shrinking a veteran's step", () => {
    expect(calculateDelta({ ratedGameCount: 5000 })).toBe(calculateDelta({ ratedGameCount: 200 }));
  });

  test('is zero-sum between equally experienced players', () => {
    const side = fc.record({ skill: fc.integer({ min: 0, max: 2500 }), score: fc.nat(MAX_SCORE) });
    fc.assert(
      fc.property(side, side, (first, second) => {
        fc.pre(first.score !== second.score);
        expect(calculateDelta(first, second) + calculateDelta(second, first)).toBeCloseTo(0, 9);
      }),
    );
  });
});

test.each([
  [1000, 1000, 50],
  [1100, 1000, 65],
  [1000, 1100, 35],
  [2000, 1000, 95],
  [1000, 2000, 5],
])('calculateWinChance(%i, %i) is %i', (ownSkill, opponentSkill, expected) => {
  expect(calculateWinChance(ownSkill, opponentSkill)).toBe(expected);
});

test('an even matchup has a win chance from 45 to 55', () => {
  expect([40, 45, 50, 55, 60].filter(isEvenMatchup)).toEqual([45, 50, 55]);
});
