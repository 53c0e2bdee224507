import { expect, test } from 'vitest';
import { formatTime } from './format';

const INSTANT = '2027-06-11T02:10:00Z';

test('formats a time in the given zone', () => {
  expect(formatTime(INSTANT, 'Asia/Tokyo')).toMatch(/^11.10/);
});

test("falls back to the phone's zone for a zone that the phone does not know", () => {
  expect(formatTime(INSTANT, 'Mars/Olympus')).toBe(formatTime(INSTANT));
});
