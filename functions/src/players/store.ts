import {
  createSearchKey,
  createSearchPrefixes,
  RATED_GAMES_TO_RANK,
  STARTING_CREDIBILITY,
  STARTING_RATING,
  type Player,
} from '@jabstep/shared';
import { syncMatchupPools } from '../matchmaking/skills';
import { getCollection } from '../platform/firestore';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';

export const players = getCollection<Player>('players');

type DerivedFields = Pick<
  Player,
  'searchPrefixes' | 'searchKey' | 'cityKey' | 'isRanked' | 'isCityRanked'
>;
type PlayerFields = Omit<Player, keyof DerivedFields>;
type PlayerIdentity = Pick<
  Player,
  'id' | 'displayName' | 'avatarUrl' | 'position' | 'playstyle' | 'homeCity' | 'termsAcceptedAt'
>;

function deriveFields(player: PlayerFields): DerivedFields {
  const isActive = player.status === 'active';
  const isRanked = isActive && player.ratedGameCount >= RATED_GAMES_TO_RANK;
  return {
    searchPrefixes: isActive ? createSearchPrefixes(player.displayName) : [],
    searchKey: createSearchKey(player.displayName),
    cityKey: createSearchKey(player.homeCity),
    isRanked,
    isCityRanked: isRanked && player.profileVis === 'everyone',
  };
}

export function buildNewPlayer(identity: PlayerIdentity, now: Date): Player {
  const fields: PlayerFields = {
    ...identity,
    authSubject: identity.id,
    rating: STARTING_RATING,
    credibility: STARTING_CREDIBILITY,
    wins: 0,
    losses: 0,
    currentStreak: 0,
    longestStreak: 0,
    ratedGameCount: 0,
    ledgerEntryCount: 0,
    lastLat: null,
    lastLng: null,
    gridCellId: null,
    locationUpdatedAt: null,
    profileVis: 'everyone',
    locationVis: 'friends',
    historyVis: 'everyone',
    faceUnlock: false,
    acceptsChallenges: true,
    friendIds: [],
    groupIds: [],
    status: 'active',
    suspensionReason: null,
    heldAt: null,
    lastActiveAt: now,
    createdAt: now,
  };
  return { ...fields, ...deriveFields(fields) };
}

/** The only way to change a player: it keeps derived fields and matchup pools consistent. */
export async function savePlayer(
  transaction: Transaction,
  playerId: string,
  changes: Partial<PlayerFields>,
): Promise<void> {
  const previous = await transaction.getExisting(players.doc(playerId));
  const allChanges = { ...changes, ...deriveFields({ ...previous, ...changes }) };
  transaction.update(players.doc(playerId), allChanges);
  await syncMatchupPools(transaction, previous, { ...previous, ...allChanges });
}

/** Locks the caller's player, so that a call in flight cannot undo a deletion or a suspension. */
export async function lockActivePlayer(
  transaction: Transaction,
  playerId: string,
): Promise<Player> {
  const player = await transaction.getExisting(players.doc(playerId));
  if (player.status !== 'active') throw new Refusal('suspended');
  return player;
}
