import { DAY_MS, formatCount, HOUR_MS, MINUTE_MS } from '@jabstep/shared';

type Instant = Date | string;

export function formatDate(instant: Instant): string {
  return new Date(instant).toLocaleDateString(undefined, { dateStyle: 'medium' });
}

export function formatDateTime(instant: Instant): string {
  return new Date(instant).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' });
}

/** Returns the time from `instant` to `now` in its largest whole unit, such as "3 hours". */
export function formatAge(instant: Instant, now: Date): string {
  const ageMs = now.getTime() - new Date(instant).getTime();
  if (ageMs >= DAY_MS) return formatCount(Math.floor(ageMs / DAY_MS), 'day');
  if (ageMs >= HOUR_MS) return formatCount(Math.floor(ageMs / HOUR_MS), 'hour');
  return formatCount(Math.max(1, Math.floor(ageMs / MINUTE_MS)), 'minute');
}
