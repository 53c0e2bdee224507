import { TZDate } from '@date-fns/tz';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;

/** The form that a value takes in an action result or in phone storage: dates become ISO strings. */
export type Serialized<Value> = Value extends Date
  ? string
  : Value extends object
    ? { [Key in keyof Value]: Serialized<Value[Key]> }
    : Value;

export function serializeDates<Value>(value: Value): Serialized<Value> {
  return JSON.parse(JSON.stringify(value)) as Serialized<Value>;
}

/** Deeply replaces the timestamps of either Firestore SDK with dates. */
export function convertTimestamps(value: unknown): unknown {
  if (typeof value !== 'object' || value === null || value instanceof Uint8Array) return value;
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if ('toDate' in value) return (value as { toDate(): Date }).toDate();
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, convertTimestamps(field)]),
  );
}

export function addMilliseconds(date: Date, milliseconds: number): Date {
  return new Date(date.getTime() + milliseconds);
}

/** Whether `date` is less than `windowMs` before `now`. */
export function isWithinWindow(date: Date | string, windowMs: number, now: Date): boolean {
  return now.getTime() - new Date(date).getTime() < windowMs;
}

/** Keeps the wall-clock time in `timeZone` across daylight saving changes. */
export function addCalendarDays(date: Date, dayCount: number, timeZone: string): Date {
  const zonedDate = new TZDate(date, timeZone);
  zonedDate.setDate(zonedDate.getDate() + dayCount);
  return new Date(zonedDate.getTime());
}

/** Converts a `YYYY-MM-DD` date and an `HH:mm` time in `timeZone` to an instant. */
export function createZonedInstant(calendarDate: string, time: string, timeZone: string): Date {
  const wallClock = new Date(`${calendarDate}T${time}:00Z`);
  const zonedDate = new TZDate(
    wallClock.getUTCFullYear(),
    wallClock.getUTCMonth(),
    wallClock.getUTCDate(),
    wallClock.getUTCHours(),
    wallClock.getUTCMinutes(),
    timeZone,
  );
  return new Date(zonedDate.getTime());
}

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export function isCalendarDate(text: string): boolean {
  const date = new Date(`${text}T00:00:00Z`);
  // The round trip rejects dates that overflow their month, such as 2027-02-30.
  return !Number.isNaN(date.getTime()) && date.toISOString().slice(0, 10) === text;
}
