import { getPerspective, type Game } from '@jabstep/shared';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import { games, getHeadToHeads, queryPlayerGames } from '../games/store';
import { readDocumentsById, readQuery } from '../platform/firestore';
import { players } from '../players/store';
import { blockCancellations } from '../social/store';
import type { SignalGame, SignalSource } from './inputs';

function convertGame(game: Game, playerId: string): SignalGame {
  const { createdAt, resolvedAt } = game;
  if (!resolvedAt) throw new Error(`Expected game ${game.id} to have a resolvedAt`);
  return { ...getPerspective(game, playerId), createdAt, resolvedAt };
}

async function readNewestGames(query: Query<Game>, playerId: string, since: Date, limit: number) {
  const newestGames = await readQuery(
    query.where('resolvedAt', '>=', since).orderBy('resolvedAt', 'desc').limit(limit),
  );
  return newestGames.map((game) => convertGame(game, playerId));
}

export const firestoreSource: SignalSource = {
  listConfirmedGames(playerId, since, limit) {
    const query = queryPlayerGames(playerId).where('status', '==', 'confirmed');
    return readNewestGames(query, playerId, since, limit);
  },

  listExpiredGames(playerId, since, limit) {
    const query = games.where('opponentId', '==', playerId).where('status', '==', 'expired');
    return readNewestGames(query, playerId, since, limit);
  },

  async listBlockedGames(playerId, since, limit) {
    const cancellations = await readQuery(
      blockCancellations
        .where('blockerId', '==', playerId)
        .where('createdAt', '>=', since)
        .orderBy('createdAt', 'desc')
        .limit(limit),
    );
    const gameIds = cancellations.map(({ id }) => id);
    const gamesById = await readDocumentsById(games, gameIds);
    return [...gamesById.values()].map((game) => convertGame(game, playerId));
  },

  async listOpponentRecords(playerId, opponentIds) {
    const [headToHeadsById, opponentsById] = await Promise.all([
      readDocumentsById(getHeadToHeads(playerId), opponentIds),
      readDocumentsById(players, opponentIds),
    ]);
    return [...headToHeadsById.values()].flatMap(({ id, wins, losses }) => {
      const opponent = opponentsById.get(id);
      return opponent
        ? [{ id, wins, losses, totalGameCount: opponent.wins + opponent.losses }]
        : [];
    });
  },

  async filterPastOpponents(playerId, candidateIds, limit) {
    const headToHeads = await readQuery(
      getHeadToHeads(playerId).where(FieldPath.documentId(), 'in', candidateIds).limit(limit),
    );
    return headToHeads.map(({ id }) => id);
  },
};
