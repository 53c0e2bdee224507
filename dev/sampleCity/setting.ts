import { addMilliseconds, DAY_MS } from '@jabstep/shared';

export const SAMPLE_CITY = {
  name: 'Brooklyn',
  timeZone: 'America/New_York',
  center: { lat: 40.6845, lng: -73.9745 },
};

/** `dayOffset` may be fractional, and is negative for the past. */
export function getRelativeDate(dayOffset: number): Date {
  return addMilliseconds(new Date(), dayOffset * DAY_MS);
}
