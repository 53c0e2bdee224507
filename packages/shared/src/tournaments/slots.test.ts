import { expect, test } from 'vitest';
import { findSlotRefusal } from './slots';
import { createActiveTournament } from './testFixtures';

function getStartTimes(settings) {
  const { matches } = createActiveTournament('round_robin', 3, settings);
  return matches.map(({ scheduledAt }) => scheduledAt.toISOString().slice(0, 16));
}

test.each([
  ['America/Toronto', '2027-06-12T22:00'],
  ['Asia/Tokyo', '2027-06-12T09:00'],
])('the first slot is at the start time in %s', (timeZone, expectedStart) => {
  expect(getStartTimes({ timeZone, startsOn: '2027-06-12' })[0]).toBe(expectedStart);
});

test('matches that do not fit before midnight keep the start time across a clock change', () => {
  expect(
    getStartTimes({ timeZone: 'America/Toronto', startsOn: '2027-11-06', startTime: '23:20' }),
  ).toEqual(['2027-11-07T03:20', '2027-11-07T03:40', '2027-11-08T04:20']);
});

test('a tournament that starts late skips the slots that have passed', () => {
  expect(getStartTimes({ startsOn: '2027-06-01', startTime: '11:50' })[0]).toBe('2027-06-11T12:10');
});

test('a slot fills every hoop before the next slot is used', () => {
  const { matches } = createActiveTournament('round_robin', 32, { hoopCount: 16 });
  expect(new Set(matches.map(({ scheduledAt }) => scheduledAt.getTime())).size).toBe(31);
});

test.each([
  ['round_robin', 0, '18:39', 'slot_conflict'],
  ['round_robin', 0, '19:00', null],
  ['bracket', 0, '18:01', 'slot_order'],
  ['bracket', 2, '18:19', 'slot_order'],
  ['bracket', 2, '18:20', null],
])('in a %s of four, match %d at %s has refusal %s', (format, matchIndex, time, expected) => {
  const tournament = createActiveTournament(format, 4);
  const start = new Date(`2027-06-11T${time}:00Z`);
  expect(findSlotRefusal(tournament, tournament.matches[matchIndex], start)).toBe(expected);
});
