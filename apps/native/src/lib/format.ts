import { isTimeZone } from '@jabstep/shared';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

type Instant = Date | string;

/** Formatters are cached because creating one is slow on Hermes. */
const formattersByOptions = new Map<string, Intl.DateTimeFormat>();

/** Uses the phone's locale, and its own time zone if `timeZone` is absent or newer than its data. */
function formatInstant(
  instant: Instant,
  { timeZone, ...options }: Intl.DateTimeFormatOptions,
): string {
  // The offset is part of the key, so that a formatter does not outlive a change of zone.
  const key = JSON.stringify([options, timeZone, new Date().getTimezoneOffset()]);
  const formatter =
    formattersByOptions.get(key) ??
    new Intl.DateTimeFormat(undefined, {
      ...options,
      timeZone: timeZone && isTimeZone(timeZone) ? timeZone : undefined,
    });
  formattersByOptions.set(key, formatter);
  return formatter.format(new Date(instant));
}

export function formatTime(instant: Instant, timeZone?: string): string {
  return formatInstant(instant, { hour: 'numeric', minute: '2-digit', timeZone });
}

export function formatDate(instant: Instant, timeZone?: string): string {
  return formatInstant(instant, { weekday: 'short', day: 'numeric', month: 'short', timeZone });
}

export function formatDateTime(instant: Instant, timeZone?: string): string {
  return `${formatDate(instant, timeZone)} · ${formatTime(instant, timeZone)}`;
}

/** Returns "Today", a weekday within six days of `now`, or a day and month. */
export function formatDay(instant: Instant, now: Date, timeZone?: string): string {
  const dayDistance = Math.abs(differenceInCalendarDays(instant, now));
  if (dayDistance > 6)
    return formatInstant(instant, {
      day: 'numeric',
      month: 'short',
      year: dayDistance > 300 ? 'numeric' : undefined,
      timeZone,
    });
  return formatDate(instant, timeZone) === formatDate(now, timeZone)
    ? 'Today'
    : formatInstant(instant, { weekday: 'short', timeZone });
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
