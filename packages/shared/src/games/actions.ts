import { array, object, string } from 'yup';
import { declareResult, type ActionDefinitions, type CreatedResult } from '../contract/definition';
import {
  createEnumField,
  createIntegerField,
  createTextField,
  getEnumValues,
  idField,
  instantField,
  optionalIdField,
} from '../contract/fields';
import { BADGE_LABELS, MAX_ENDORSEMENTS_PER_GAME, type BadgeKey } from './badges';
import { MAX_SCORE } from './model';

const scoreField = createIntegerField('A score', 0, MAX_SCORE).required('Enter both scores.');

export const endorsementsField = array(
  createEnumField(getEnumValues(BADGE_LABELS), 'Pick a badge from the list.'),
)
  .typeError('Pick badges from the list.')
  .max(
    MAX_ENDORSEMENTS_PER_GAME,
    `You can give up to ${MAX_ENDORSEMENTS_PER_GAME} endorsements a game.`,
  )
  .default([]);

export const logGameSchema = object({
  clientId: string().max(128).required(),
  opponentId: idField.required('Pick your opponent.'),
  reporterScore: scoreField,
  opponentScore: scoreField.test({
    name: 'no-tie',
    message: 'No ties. Someone has to win.',
    skipAbsent: true,
    test: (score, context) =>
      score !== (context.parent as { reporterScore?: number }).reporterScore,
  }),
  courtId: optionalIdField,
  tournamentMatchId: optionalIdField,
  challengeId: optionalIdField,
  endorsements: endorsementsField,
  playedAt: instantField.optional(),
});

const gameIdSchema = object({ gameId: idField });

export const disputeGameSchema = gameIdSchema.shape({
  reason: createTextField({ label: 'The reason', maxLength: 200, isMultiline: true }).required(
    'Say what is wrong with this result.',
  ),
});

/** Why a settled game changed the viewer's figures. */
export interface GameExplanation {
  ratingBefore: number;
  ratingAfter: number;
  credibilityBefore: number;
  credibilityAfter: number;
  streakAfter: number;
  /** `null` if the opponent's profile is hidden from the viewer. */
  opponentFigures: { rating: number; credibility: number; baseGain: number } | null;
  /** The endorsements received, each with the badge's count after this game. */
  badges: { badgeKey: BadgeKey; count: number }[];
  isReversed: boolean;
}

export const gameActions = {
  logGame: {
    access: 'player',
    rateLimit: 'write',
    input: logGameSchema,
    result: declareResult<CreatedResult>(),
  },
  confirmGame: {
    access: 'player',
    rateLimit: 'write',
    input: gameIdSchema.shape({ endorsements: endorsementsField }),
    result: declareResult(),
  },
  disputeGame: {
    access: 'player',
    rateLimit: 'write',
    input: disputeGameSchema,
    result: declareResult(),
  },
  withdrawGame: {
    access: 'player',
    rateLimit: 'write',
    input: gameIdSchema,
    result: declareResult(),
  },
  mergeGames: {
    access: 'player',
    rateLimit: 'write',
    input: gameIdSchema.shape({ twinGameId: idField }),
    result: declareResult<{ keptGameId: string }>(),
  },
  explainGame: {
    access: 'player',
    rateLimit: 'read',
    input: gameIdSchema,
    result: declareResult<GameExplanation>(),
  },
} satisfies ActionDefinitions;
