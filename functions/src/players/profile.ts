import {
  createPairId,
  getBadgeCounts,
  getPerspective,
  PLACEHOLDER_NAMES,
  type Player,
  type ProfileGame,
} from '@jabstep/shared';
import { pick } from 'es-toolkit';
import type { Handler } from '../api/context';
import { courts } from '../courts/store';
import { getBadges, getHeadToHeads, queryPlayerGames } from '../games/store';
import { readDocument, readDocumentsById, readQuery } from '../platform/firestore';
import { Refusal } from '../platform/refusal';
import { readPlayers } from '../privacy/lookup';
import {
  canSeeHistory,
  canSeeLocation,
  canSeeProfile,
  createPlayerCard,
  isAvailable,
} from '../privacy/policy';
import type { Viewer } from '../privacy/viewer';
import { friendships, getFriendshipState } from '../social/store';
import { players } from './store';

const RECENT_GAME_COUNT = 8;

async function listRecentGames(viewer: Viewer, target: Player): Promise<ProfileGame[]> {
  const games = await readQuery(
    queryPlayerGames(target.id)
      .where('status', '==', 'confirmed')
      .orderBy('createdAt', 'desc')
      .limit(RECENT_GAME_COUNT),
  );
  const [playersById, courtsById] = await Promise.all([
    readPlayers(
      viewer,
      games.map((game) => getPerspective(game, target.id).opponentId),
    ),
    readDocumentsById(
      courts,
      games.map((game) => game.courtId),
    ),
  ]);
  return games.map((game) => {
    const { opponentId, ownScore, opponentScore, ratingDelta } = getPerspective(game, target.id);
    const opponent = playersById.get(opponentId);
    const card = createPlayerCard(viewer, opponentId, opponent);
    const isOwnGame = game.playerIds.includes(viewer.id);
    const isOpponentPrivate =
      !isOwnGame && card.isAvailable && !(opponent && canSeeHistory(viewer, opponent));
    const isOpponentNamed = card.isAvailable && !isOpponentPrivate;
    const namedPlayers = opponent && isOpponentNamed ? [target, opponent] : [target];
    const isCourtVisible =
      isOwnGame || namedPlayers.every((player) => canSeeLocation(viewer, player));
    return {
      id: game.id,
      opponentId: isOpponentNamed ? opponentId : null,
      opponentName: isOpponentPrivate ? PLACEHOLDER_NAMES.private : card.displayName,
      ownScore,
      opponentScore,
      ratingDelta,
      courtName:
        isCourtVisible && game.courtId ? (courtsById.get(game.courtId)?.name ?? null) : null,
      playedAt: game.playedAt.toISOString(),
    };
  });
}

export const getProfile: Handler<'getProfile'> = async ({ playerId }, { viewer }) => {
  const target = await readDocument(players.doc(playerId));
  if (!target || !isAvailable(viewer, target)) throw new Refusal('player_unavailable');
  const isHistoryVisible = canSeeHistory(viewer, target);
  const [badges, recentGames, headToHead, friendship] = await Promise.all([
    canSeeProfile(viewer, target) ? readQuery(getBadges(playerId)) : null,
    isHistoryVisible ? listRecentGames(viewer, target) : null,
    readDocument(getHeadToHeads(viewer.id).doc(playerId)),
    readDocument(friendships.doc(createPairId(viewer.id, playerId))),
  ]);
  return {
    ...createPlayerCard(viewer, playerId, target),
    record: isHistoryVisible
      ? pick(target, ['wins', 'losses', 'currentStreak', 'longestStreak'])
      : null,
    badges: badges && getBadgeCounts(badges),
    recentGames,
    headToHead: { wins: headToHead?.wins ?? 0, losses: headToHead?.losses ?? 0 },
    friendship: getFriendshipState(friendship, viewer.id),
    canChallenge: target.acceptsChallenges && target.id !== viewer.id,
  };
};
