import { createSearchKey } from '@jabstep/shared';
import { uniqBy } from 'es-toolkit';
import type { Handler } from '../api/context';
import { courts, summarizeCourt } from '../courts/store';
import { readDocumentsById, readQuery } from '../platform/firestore';
import { loadPlayerCards } from '../privacy/lookup';
import { createPlayerCard, isAvailable } from '../privacy/policy';
import { players } from './store';

const MAX_EXACT_MATCHES = 10;
const MAX_PREFIX_MATCHES = 30;

export const searchPlayers: Handler<'searchPlayers'> = async ({ query }, { viewer }) => {
  const searchKey = createSearchKey(query);
  // Exact matches are queried separately so that longer names cannot push them past the limit.
  const matches = await Promise.all([
    readQuery(players.where('searchKey', '==', searchKey).limit(MAX_EXACT_MATCHES)),
    readQuery(
      players
        .where('searchPrefixes', 'array-contains', searchKey)
        .orderBy('searchKey')
        .limit(MAX_PREFIX_MATCHES),
    ),
  ]);
  return {
    players: uniqBy(matches.flat(), (player) => player.id)
      .filter((player) => player.id !== viewer.id && isAvailable(viewer, player))
      .map((player) => createPlayerCard(viewer, player.id, player)),
  };
};

export const lookUpNames: Handler<'lookUpNames'> = async ({ playerIds, courtIds }, { viewer }) => {
  const [getCard, courtsById] = await Promise.all([
    loadPlayerCards(viewer, playerIds),
    readDocumentsById(courts, courtIds),
  ]);
  return { players: playerIds.map(getCard), courts: [...courtsById.values()].map(summarizeCourt) };
};
