import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

type Instant = Date | string;

// Dates and times follow the phone's locale. `timeZone` defaults to the phone's.

export function formatTime(instant: Instant, timeZone?: string): string {
  return new Date(instant).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
  });
}

export function formatDate(instant: Instant, timeZone?: string): string {
  return new Date(instant).toLocaleDateString(undefined, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone,
  });
}

export function formatDateTime(instant: Instant, timeZone?: string): string {
  return `${formatDate(instant, timeZone)} · ${formatTime(instant, timeZone)}`;
}

/** Returns "Today", a weekday within six days of `now`, or a day and month. */
export function formatDay(instant: Instant, now: Date, timeZone?: string): string {
  const date = new Date(instant);
  const dayDistance = Math.abs(differenceInCalendarDays(date, now));
  if (dayDistance > 6)
    return date.toLocaleDateString(undefined, {
      day: 'numeric',
      month: 'short',
      year: dayDistance > 300 ? 'numeric' : undefined,
      timeZone,
    });
  return formatDate(date, timeZone) === formatDate(now, timeZone)
    ? 'Today'
    : date.toLocaleDateString(undefined, { weekday: 'short', timeZone });
}

/** Returns text such as "in 2 days". */
export function formatRelativeTime(instant: Instant, now: Date): string {
  return formatDistanceStrict(instant, now, { addSuffix: true });
}

export function formatScore(ownScore: number, opponentScore: number): string {
  return `${ownScore}–${opponentScore}`;
}

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
