import { object } from 'yup';
import {
  declareResult,
  type ActionDefinitions,
  type CreatedResult,
  type PageInfo,
} from '../contract/definition';
import {
  createEnumField,
  createTextField,
  cursorField,
  getEnumValues,
  idField,
  optionalIdField,
} from '../contract/fields';
import type { PlayerCard } from '../players/model';
import { REPORT_REASON_LABELS, type FriendshipState } from './model';

const playerIdSchema = object({ playerId: idField });
const pageSchema = object({ cursor: cursorField });

export const reportPlayerSchema = playerIdSchema.shape({
  reason: createEnumField(getEnumValues(REPORT_REASON_LABELS), 'Pick a reason.'),
  note: createTextField({ label: 'The note', maxLength: 500, isMultiline: true }),
  gameId: optionalIdField,
  groupId: optionalIdField,
  messageId: optionalIdField,
});

export type FriendCard = PlayerCard & { friendship: FriendshipState };

export const socialActions = {
  requestFriend: {
    access: 'player',
    rateLimit: 'write',
    input: playerIdSchema,
    result: declareResult<{ friendship: FriendshipState }>(),
  },
  acceptFriend: {
    access: 'player',
    rateLimit: 'write',
    input: playerIdSchema,
    result: declareResult(),
  },
  /** Declines a request, cancels a request or ends a friendship. */
  removeFriend: {
    access: 'player',
    rateLimit: 'write',
    input: playerIdSchema,
    result: declareResult(),
  },
  /** Pending requests come before friends. */
  listFriends: {
    access: 'player',
    rateLimit: 'read',
    input: pageSchema,
    result: declareResult<PageInfo & { players: FriendCard[] }>(),
  },
  blockPlayer: {
    access: 'player',
    rateLimit: 'write',
    input: playerIdSchema,
    result: declareResult<{ sharedGroups: { id: string; name: string }[] }>(),
  },
  unblockPlayer: {
    access: 'player',
    rateLimit: 'write',
    input: playerIdSchema,
    result: declareResult(),
  },
  listBlockedPlayers: {
    access: 'player',
    rateLimit: 'read',
    input: pageSchema,
    result: declareResult<PageInfo & { players: PlayerCard[] }>(),
  },
  reportPlayer: {
    access: 'player',
    rateLimit: 'rareWrite',
    input: reportPlayerSchema,
    result: declareResult<CreatedResult>(),
  },
} satisfies ActionDefinitions;
