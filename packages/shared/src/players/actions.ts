import { array, object, string } from 'yup';
import { declareResult, type ActionDefinitions, type CreatedResult } from '../contract/definition';
import {
  cityField,
  createEnumField,
  createNameField,
  flagField,
  getEnumValues,
  idField,
  latitudeField,
  longitudeField,
  searchQueryField,
} from '../contract/fields';
import type { CourtSummary } from '../courts/model';
import type { BadgeCounts } from '../games/badges';
import type { FriendshipState } from '../social/model';
import { createSearchKey } from '../text';

import {
  AUDIENCE_LABELS,
  MAX_AVATAR_BYTES,
  PLACEHOLDER_NAMES,
  PLAYSTYLE_LABELS,
  POSITION_LABELS,
  type PlayerCard,
  type PlayerRecord,
} from './model';

export const MAX_LOOKUP_IDS = 50;

const RESERVED_NAME_KEYS = [...Object.values(PLACEHOLDER_NAMES), 'You'].map(createSearchKey);
const MAX_AVATAR_BASE64_LENGTH = Math.ceil(MAX_AVATAR_BYTES / 3) * 4;
// Above the avatar limit, so that an oversized photo gets the avatar field's own message.
const MAX_PLAYER_INPUT_BYTES = 4 * MAX_AVATAR_BASE64_LENGTH;

export const playerDetailsSchema = object({
  displayName: createNameField(
    { label: 'Name', minLength: 3, maxLength: 20 },
    'Enter a name.',
  ).test({
    name: 'reserved',
    message: 'That name is reserved. Try another.',
    skipAbsent: true,
    test: (name) => !RESERVED_NAME_KEYS.includes(createSearchKey(name)),
  }),
  position: createEnumField(getEnumValues(POSITION_LABELS), 'Pick a position.'),
  playstyle: createEnumField(getEnumValues(PLAYSTYLE_LABELS), 'Pick a playstyle.'),
  homeCity: cityField,
  /** `null` removes the avatar and `undefined` keeps it. */
  avatarBase64: string()
    .max(MAX_AVATAR_BASE64_LENGTH, 'That photo is too large. Pick one under 2 MB.')
    .nullable(),
});

const audienceField = createEnumField(
  getEnumValues(AUDIENCE_LABELS),
  'Pick who can see it.',
).optional();
const lookupIdsField = array(idField)
  .max(MAX_LOOKUP_IDS, `Look up at most ${MAX_LOOKUP_IDS} at once.`)
  .default([]);

export interface ProfileGame {
  id: string;
  /** `null` if the opponent is hidden from the viewer. */
  opponentId: string | null;
  opponentName: string;
  ownScore: number;
  opponentScore: number;
  ratingDelta: number | null;
  courtName: string | null;
  playedAt: string;
}

/** Each nullable section is `null` if it is hidden from the viewer. */
export interface ProfileView extends PlayerCard {
  record: PlayerRecord | null;
  badges: BadgeCounts | null;
  recentGames: ProfileGame[] | null;
  /** The viewer's own record against this player. */
  headToHead: { wins: number; losses: number };
  friendship: FriendshipState;
  canChallenge: boolean;
}

export const playerActions = {
  createPlayer: {
    access: 'account',
    rateLimit: 'write',
    maxInputBytes: MAX_PLAYER_INPUT_BYTES,
    input: playerDetailsSchema.shape({ acceptsTerms: flagField }),
    result: declareResult<CreatedResult>(),
  },
  updatePlayer: {
    access: 'player',
    rateLimit: 'rareWrite',
    maxInputBytes: MAX_PLAYER_INPUT_BYTES,
    input: playerDetailsSchema,
    result: declareResult(),
  },
  updateSettings: {
    access: 'player',
    rateLimit: 'write',
    input: object({ faceUnlock: flagField, acceptsChallenges: flagField }),
    result: declareResult(),
  },
  setPrivacy: {
    access: 'player',
    rateLimit: 'write',
    input: object({
      profileVis: audienceField,
      locationVis: audienceField,
      historyVis: audienceField,
    }),
    result: declareResult(),
  },
  setLocation: {
    access: 'player',
    rateLimit: 'write',
    input: object({ lat: latitudeField, lng: longitudeField }),
    result: declareResult(),
  },
  searchPlayers: {
    access: 'player',
    rateLimit: 'read',
    input: object({ query: searchQueryField }),
    result: declareResult<{ players: PlayerCard[] }>(),
  },
  suggestCities: {
    access: 'account',
    rateLimit: 'read',
    input: object({ query: searchQueryField }),
    result: declareResult<{ cities: { id: string; name: string }[] }>(),
  },
  lookUpNames: {
    access: 'player',
    rateLimit: 'read',
    input: object({ playerIds: lookupIdsField, courtIds: lookupIdsField }),
    result: declareResult<{ players: PlayerCard[]; courts: CourtSummary[] }>(),
  },
  getProfile: {
    access: 'player',
    rateLimit: 'read',
    input: object({ playerId: idField }),
    result: declareResult<ProfileView>(),
  },
} satisfies ActionDefinitions;
