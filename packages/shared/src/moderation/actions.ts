import { array, object, type AnyObjectSchema } from 'yup';
import type { CrashReport } from '../account/actions';
import {
  declareResult,
  type ActionDefinitions,
  type PageInfo,
  type ResultType,
} from '../contract/definition';
import {
  createEnumField,
  createTextField,
  cursorField,
  emptyInputSchema,
  flagField,
  idField,
  optionalIdField,
  searchQueryField,
} from '../contract/fields';
import { addCourtSchema } from '../courts/actions';
import type { CourtSummary } from '../courts/model';
import type { Serialized } from '../time';
import { CASE_KINDS, MAX_GAMES_PER_REVERSAL } from './model';
import type {
  AuditLogItem,
  CaseDetails,
  ConductRecord,
  OwnOpenCase,
  OwnRuling,
  PlayerSummary,
  ReviewedGame,
} from './views';

/** How many of a queue's oldest cases the console listens to. A case names up to two players. */
export const QUEUE_WINDOW_SIZE = 50;

export const moderatorNoteSchema = object({
  note: createTextField({ label: 'The note', maxLength: 500, isMultiline: true }).required(
    'Write a note that says why.',
  ),
});
export const courtEditSchema = addCourtSchema.concat(moderatorNoteSchema);
export const courtMergeSchema = moderatorNoteSchema.shape({
  keptCourtId: idField.required('Pick the court to keep.'),
});

const playerDecisionSchema = moderatorNoteSchema.shape({ playerId: idField });
const pageSchema = object({ cursor: cursorField });

function defineQuery<Input extends AnyObjectSchema, Result>(
  input: Input,
  result: ResultType<Result>,
) {
  return { access: 'moderator', rateLimit: 'read', input, result } as const;
}

function defineDecision<Input extends AnyObjectSchema>(input: Input) {
  return {
    access: 'moderator',
    rateLimit: 'frequentWrite',
    input,
    result: declareResult(),
  } as const;
}

export const moderationActions = {
  getCase: defineQuery(
    object({ kind: createEnumField(CASE_KINDS, 'That case does not exist.'), caseId: idField }),
    declareResult<CaseDetails>(),
  ),
  resolveDispute: defineDecision(
    moderatorNoteSchema.shape({
      gameId: idField,
      outcome: createEnumField(['confirmed', 'cancelled'], 'Pick a ruling.'),
      /** Waives the reporter's penalty. Ignored unless `outcome` is `cancelled`. */
      isNoFault: flagField,
    }),
  ),
  resolveReport: defineDecision(
    moderatorNoteSchema.shape({
      reportId: idField,
      /** `duplicate` upholds a report of an incident that was already penalized. */
      outcome: createEnumField(['upheld', 'duplicate', 'dismissed'], 'Pick a ruling.'),
    }),
  ),
  closeSignal: defineDecision(moderatorNoteSchema.shape({ signalId: idField })),

  /** Finds players by name or id. Without `query`, lists the suspended players. */
  findPlayerSummaries: defineQuery(
    pageSchema.shape({ query: searchQueryField.optional() }),
    declareResult<PageInfo & { players: PlayerSummary[] }>(),
  ),
  getPlayerSummaries: defineQuery(
    object({
      playerIds: array(idField)
        .max(2 * QUEUE_WINDOW_SIZE)
        .required(),
    }),
    declareResult<{ players: PlayerSummary[] }>(),
  ),
  getConductRecord: defineQuery(object({ playerId: idField }), declareResult<ConductRecord>()),
  listGamesForReview: defineQuery(
    pageSchema.shape({ playerId: idField, opponentId: optionalIdField }),
    declareResult<PageInfo & { games: ReviewedGame[] }>(),
  ),
  liftHold: defineDecision(playerDecisionSchema),
  suspendPlayer: defineDecision(playerDecisionSchema),
  reinstatePlayer: defineDecision(playerDecisionSchema),
  resetPlayerName: defineDecision(playerDecisionSchema),
  resetPlayerAvatar: defineDecision(playerDecisionSchema),
  reverseGames: defineDecision(
    moderatorNoteSchema.shape({
      gameIds: array(idField)
        .min(1, 'Pick at least one game.')
        .max(MAX_GAMES_PER_REVERSAL, `Reverse up to ${MAX_GAMES_PER_REVERSAL} games at once.`)
        .required('Pick at least one game.'),
    }),
  ),

  listCourts: defineQuery(
    pageSchema.shape({ query: searchQueryField.optional() }),
    declareResult<PageInfo & { courts: CourtSummary[] }>(),
  ),
  updateCourt: defineDecision(courtEditSchema.shape({ courtId: idField })),
  mergeCourt: defineDecision(courtMergeSchema.shape({ courtId: idField })),
  removeCourt: defineDecision(moderatorNoteSchema.shape({ courtId: idField })),

  listAuditLog: defineQuery(
    pageSchema.shape({ playerId: optionalIdField }),
    declareResult<PageInfo & { entries: AuditLogItem[] }>(),
  ),
  listCrashReports: defineQuery(
    pageSchema,
    declareResult<PageInfo & { crashReports: Serialized<CrashReport>[] }>(),
  ),

  listOwnRulings: {
    access: 'player',
    rateLimit: 'read',
    input: pageSchema,
    result: declareResult<PageInfo & { rulings: OwnRuling[] }>(),
  },
  listOwnOpenCases: {
    access: 'player',
    rateLimit: 'read',
    input: emptyInputSchema,
    result: declareResult<{ cases: OwnOpenCase[] }>(),
  },
} satisfies ActionDefinitions;
