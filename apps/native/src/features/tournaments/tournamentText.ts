import {
  formatCount,
  getRoundName,
  LADDER_REACH,
  TOURNAMENT_FORMAT_LABELS,
  type MatchDetails,
  type MatchStatus,
  type TournamentFormat,
  type TournamentStanding,
  type TournamentSummary,
} from '@jabstep/shared';
import { formatDate, formatDay, formatTime, joinDetails } from '../../lib/format';

export const FORMAT_DESCRIPTIONS: Record<TournamentFormat, string> = {
  bracket: 'Lose once and you are out. Seeded by rating, with any byes for the top seeds.',
  round_robin: 'Everyone plays everyone once, for one point a win.',
  ladder: `Challenge a player up to ${LADDER_REACH} places above you. Win and you swap places.`,
};

export const TOURNAMENT_STATUS_TAGS = {
  draft: { label: 'Sign-up', color: 'ball' },
  active: { label: 'Live', color: 'up' },
  finished: { label: 'Finished', color: 'dim' },
} as const;

const MATCH_STATUS_LABELS: Partial<Record<MatchStatus, string>> = {
  reported: 'Result pending',
  played: 'Played',
  walkover: 'Walkover',
  void: 'Not played',
};

/** Formats a `YYYY-MM-DD` date so that it reads the same in every time zone. */
export function formatCalendarDate(calendarDate: string): string {
  return formatDate(`${calendarDate}T00:00:00Z`, 'UTC');
}

export function describeTournament({ format, playerCount, startsOn }: TournamentSummary): string {
  return joinDetails(
    TOURNAMENT_FORMAT_LABELS[format],
    formatCount(playerCount, 'player'),
    formatCalendarDate(startsOn),
  );
}

export function describeRound({ format, playerCount }: TournamentSummary, round: number): string {
  return getRoundName(format, playerCount, round);
}

/** Names all the matches of a round, such as "Semifinals". */
export function getRoundHeading(tournament: TournamentSummary, round: number): string {
  const name = describeRound(tournament, round);
  return ['Semifinal', 'Quarterfinal'].includes(name) ? `${name}s` : name;
}

/** Returns `undefined` for a match that is simply still to be played. */
export function describeMatchStatus(match: MatchDetails): string | undefined {
  return match.isUnplayable ? 'Cannot be played' : MATCH_STATUS_LABELS[match.status];
}

export function describeHoop({ hoop }: MatchDetails): string {
  return hoop ? `Hoop ${hoop}` : 'First free hoop';
}

export function formatMatchTime(match: MatchDetails, timeZone: string, now: Date): string {
  return `${formatDay(match.scheduledAt, now, timeZone)} ${formatTime(match.scheduledAt, timeZone)}`;
}

export function describeRecord({ points, losses, isWithdrawn }: TournamentStanding): string {
  return joinDetails(isWithdrawn && 'Withdrawn', `Won ${points}`, `Lost ${losses}`);
}
