import { TZDate } from '@date-fns/tz';
import type { RefusalReason } from '../contract/refusals';
import { addMilliseconds, createZonedInstant, DAY_MS, MINUTE_MS } from '../time';
import {
  createMatchId,
  getMatchPlayerIds,
  isFeederOf,
  isMatchDecided,
  isMatchPlayer,
  type Pairing,
  type SlotSettings,
  type Tournament,
  type TournamentMatch,
} from './model';

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getCalendarDate(instant: Date, timeZone: string): string {
  return new TZDate(instant, timeZone).toISOString().slice(0, 10);
}

function getNextCalendarDate(calendarDate: string): string {
  return addMilliseconds(new Date(calendarDate), DAY_MS).toISOString().slice(0, 10);
}

/** Yields every slot start from `now` on. Each day's slots run from `startTime` to midnight. */
function* generateSlotStarts(settings: SlotSettings, now: Date): Generator<Date, never> {
  const { startsOn, startTime, timeZone } = settings;
  const durationMs = settings.matchMinutes * MINUTE_MS;
  const today = getCalendarDate(now, timeZone);
  for (let day = startsOn > today ? startsOn : today; ; day = getNextCalendarDate(day)) {
    const midnight = createZonedInstant(getNextCalendarDate(day), '00:00', timeZone);
    let start = createZonedInstant(day, startTime, timeZone);
    do {
      if (start >= now) yield start;
      start = addMilliseconds(start, durationMs);
    } while (addMilliseconds(start, durationMs) <= midnight);
  }
}

/** A decided match no longer holds its players, its hoop or its order. */
function getOtherBookings(tournament: Tournament, match: Pairing): TournamentMatch[] {
  return tournament.matches.filter((other) => other !== match && !isMatchDecided(other));
}

function hasEndedBy({ matchMinutes }: SlotSettings, start: Date, deadline: Date): boolean {
  return start.getTime() + matchMinutes * MINUTE_MS <= deadline.getTime();
}

function getOverlappingBookings(tournament: Tournament, match: Pairing, start: Date) {
  return getOtherBookings(tournament, match).filter(
    ({ scheduledAt }) =>
      !hasEndedBy(tournament, scheduledAt, start) && !hasEndedBy(tournament, start, scheduledAt),
  );
}

function isOutOfBracketOrder(tournament: Tournament, match: Pairing, start: Date): boolean {
  return getOtherBookings(tournament, match).some(
    (other) =>
      (isFeederOf(other, match) && !hasEndedBy(tournament, other.scheduledAt, start)) ||
      (isFeederOf(match, other) && !hasEndedBy(tournament, start, other.scheduledAt)),
  );
}

/** Returns why `match` cannot begin at `start`, or `null` if it can. */
export function findSlotRefusal(
  tournament: Tournament,
  match: Pairing,
  start: Date,
): RefusalReason | null {
  if (tournament.format === 'bracket' && isOutOfBracketOrder(tournament, match, start))
    return 'slot_order';
  const isPlayerBooked = getOverlappingBookings(tournament, match, start).some((other) =>
    getMatchPlayerIds(other).some((playerId) => isMatchPlayer(match, playerId)),
  );
  return isPlayerBooked ? 'slot_conflict' : null;
}

export function findFreeHoop(tournament: Tournament, match: Pairing, start: Date): number | null {
  const bookedHoops = getOverlappingBookings(tournament, match, start).map(({ hoop }) => hoop);
  for (let hoop = 1; hoop <= tournament.hoopCount; hoop++) {
    if (!bookedHoops.includes(hoop)) return hoop;
  }
  return null;
}

/** Adds a match for each of `pairings`, in order, in the next slot that can hold it. */
export function scheduleMatches(
  tournament: Tournament,
  pairings: (Pairing & { lapsesAt?: Date })[],
  now: Date,
): void {
  const slotStarts = generateSlotStarts(tournament, now);
  let start = slotStarts.next().value;
  for (const pairing of pairings) {
    while (findSlotRefusal(tournament, pairing, start) || !findFreeHoop(tournament, pairing, start))
      start = slotStarts.next().value;
    tournament.createdMatchCount += 1;
    tournament.matches.push({
      ...pairing,
      id: createMatchId(tournament.id, tournament.createdMatchCount),
      status: getMatchPlayerIds(pairing).length === 2 ? 'open' : 'waiting',
      scheduledAt: start,
      hoop: findFreeHoop(tournament, pairing, start),
      lapsesAt: pairing.lapsesAt ?? null,
      gameId: null,
      winnerId: null,
      score: null,
    });
  }
}
