import { object, string } from 'yup';
import {
  declareResult,
  type ActionDefinitions,
  type CreatedResult,
  type PageInfo,
} from '../contract/definition';
import {
  createEnumField,
  createIntegerField,
  createNameField,
  cursorField,
  getEnumValues,
  idField,
  instantField,
  optionalIdField,
  timeZoneField,
} from '../contract/fields';
import type { GroupRole } from '../groups/model';
import type { PlayerCard } from '../players/model';
import { isCalendarDate, type Serialized } from '../time';
import {
  DEFAULT_SLOT_SETTINGS,
  HOOP_COUNT,
  MATCH_MINUTES,
  TOURNAMENT_FORMAT_LABELS,
  type SlotSettings,
  type Tournament,
  type TournamentEntry,
  type TournamentMatch,
} from './model';

const LAST_START_DATE = '2099-12-31';
const TIME_OF_DAY_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** A match of the viewer's that is ready for a game to be logged. */
export interface UpcomingMatch {
  id: string;
  tournamentId: string;
  tournamentName: string;
  roundName: string;
  opponent: PlayerCard;
  scheduledAt: string;
}

export interface TournamentSummary extends Pick<
  Tournament,
  'id' | 'name' | 'format' | 'status' | 'startsOn'
> {
  playerCount: number;
  champion: PlayerCard | null;
}

export interface TournamentStanding extends TournamentEntry {
  /** Equal to `playerId`. */
  id: string;
  player: PlayerCard;
  /** Whether the viewer may challenge this player on the ladder now. */
  canChallenge: boolean;
}

/** `gameId` is `null` unless the viewer is one of the two players. */
export interface MatchDetails extends Serialized<TournamentMatch> {
  /** Whether the players are unavailable to each other. Only they and the admins are told. */
  isUnplayable: boolean;
}

export interface TournamentDetails extends TournamentSummary, SlotSettings {
  groupId: string;
  groupName: string;
  /** The viewer's role in the group. */
  role: GroupRole | null;
  matches: MatchDetails[];
  standings: TournamentStanding[];
}

export const tournamentDetailsSchema = object({
  name: createNameField(
    { label: 'Tournament name', minLength: 3, maxLength: 40 },
    'Name the tournament.',
  ),
  format: createEnumField(getEnumValues(TOURNAMENT_FORMAT_LABELS), 'Pick a format.'),
  startsOn: string()
    .required('Pick a start date.')
    .test({
      name: 'calendar-date',
      message: 'Pick a valid start date.',
      skipAbsent: true,
      test: (text) => isCalendarDate(text) && text <= LAST_START_DATE,
    }),
  startTime: string()
    .matches(TIME_OF_DAY_PATTERN, 'Pick a valid start time.')
    .default(DEFAULT_SLOT_SETTINGS.startTime),
  timeZone: timeZoneField,
  matchMinutes: createIntegerField('Match length', MATCH_MINUTES.min, MATCH_MINUTES.max).default(
    DEFAULT_SLOT_SETTINGS.matchMinutes,
  ),
  hoopCount: createIntegerField('Hoops', HOOP_COUNT.min, HOOP_COUNT.max).default(
    DEFAULT_SLOT_SETTINGS.hoopCount,
  ),
});

export const matchTimeSchema = object({ scheduledAt: instantField });

const tournamentIdSchema = object({ tournamentId: idField });
const matchIdSchema = object({ matchId: idField });
const writeAction = { access: 'player', rateLimit: 'write', result: declareResult() } as const;
// An admin may have hundreds of matches to tend to.
const matchAction = { ...writeAction, rateLimit: 'frequentWrite' } as const;

export const tournamentActions = {
  createTournament: {
    access: 'player',
    rateLimit: 'rareWrite',
    input: tournamentDetailsSchema.shape({ groupId: idField }),
    result: declareResult<CreatedResult>(),
  },
  updateTournament: { ...writeAction, input: tournamentDetailsSchema.concat(tournamentIdSchema) },
  deleteTournament: { ...writeAction, input: tournamentIdSchema },
  enterTournament: { ...writeAction, input: tournamentIdSchema },
  /** `playerId` defaults to the caller. Only an admin may name another player. */
  withdrawFromTournament: {
    ...writeAction,
    input: tournamentIdSchema.shape({ playerId: optionalIdField }),
  },
  startTournament: { ...writeAction, input: tournamentIdSchema },
  endTournament: { ...writeAction, input: tournamentIdSchema },
  createLadderChallenge: {
    ...writeAction,
    input: tournamentIdSchema.shape({ playerId: idField }),
    result: declareResult<CreatedResult>(),
  },
  withdrawLadderChallenge: { ...writeAction, input: matchIdSchema },
  moveMatch: { ...matchAction, input: matchIdSchema.concat(matchTimeSchema) },
  awardWalkover: { ...matchAction, input: matchIdSchema.shape({ winnerId: idField }) },
  voidMatch: { ...matchAction, input: matchIdSchema },
  getTournament: {
    access: 'player',
    rateLimit: 'read',
    input: tournamentIdSchema,
    result: declareResult<TournamentDetails>(),
  },
  listTournaments: {
    access: 'player',
    rateLimit: 'read',
    input: object({ groupId: idField, cursor: cursorField }),
    result: declareResult<PageInfo & { tournaments: TournamentSummary[] }>(),
  },
} satisfies ActionDefinitions;
