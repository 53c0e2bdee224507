import { object } from 'yup';
import {
  declareResult,
  type ActionDefinitions,
  type CreatedResult,
  type PageInfo,
} from '../contract/definition';
import {
  createEnumField,
  createIntegerField,
  cursorField,
  flagField,
  idField,
  instantField,
  latitudeField,
  longitudeField,
  optionalIdField,
  ratingField,
  timeZoneField,
} from '../contract/fields';
import { RUN_CAPACITY, type RunDetails, type RunSummary } from './model';

export const runScheduleSchema = object({
  courtId: idField.required('Pick a court.'),
  startsAt: instantField,
  timeZone: timeZoneField,
});

export const runDetailsSchema = runScheduleSchema.shape({
  capacity: createIntegerField('Capacity', RUN_CAPACITY.min, RUN_CAPACITY.max).required(
    'Enter a capacity.',
  ),
  minRating: ratingField.nullable(),
});

const runIdSchema = object({ runId: idField });

export const runActions = {
  createRun: {
    access: 'player',
    rateLimit: 'rareWrite',
    input: runDetailsSchema.shape({ groupId: optionalIdField }),
    result: declareResult<CreatedResult>(),
  },
  updateRun: {
    access: 'player',
    rateLimit: 'write',
    input: runDetailsSchema.concat(runIdSchema),
    result: declareResult(),
  },
  cancelRun: { access: 'player', rateLimit: 'write', input: runIdSchema, result: declareResult() },
  repeatRun: {
    access: 'player',
    rateLimit: 'rareWrite',
    input: runIdSchema,
    result: declareResult<CreatedResult>(),
  },
  joinRun: { access: 'player', rateLimit: 'write', input: runIdSchema, result: declareResult() },
  leaveRun: { access: 'player', rateLimit: 'write', input: runIdSchema, result: declareResult() },
  getRun: {
    access: 'player',
    rateLimit: 'read',
    input: runIdSchema,
    result: declareResult<RunDetails>(),
  },
  /** Without `lat` and `lng`, the `nearby` scope lists the caller's home city. */
  listRuns: {
    access: 'player',
    rateLimit: 'read',
    input: object({
      scope: createEnumField(
        ['nearby', 'my_groups', 'mine', 'past', 'group', 'court'],
        'Pick which runs to show.',
      ),
      scopeId: optionalIdField,
      lat: latitudeField.optional(),
      lng: longitudeField.optional(),
      cursor: cursorField,
    }),
    result: declareResult<PageInfo & { runs: RunSummary[] }>(),
  },
  createChallenge: {
    access: 'player',
    rateLimit: 'expensive',
    input: runScheduleSchema.shape({ playerId: idField }),
    result: declareResult<CreatedResult>(),
  },
  answerChallenge: {
    access: 'player',
    rateLimit: 'write',
    input: runIdSchema.shape({ isAccepted: flagField.required() }),
    result: declareResult(),
  },
} satisfies ActionDefinitions;
