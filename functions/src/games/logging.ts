import { createPairId, deriveGameId, type Game } from '@jabstep/shared';
import { uniq } from 'es-toolkit';
import type { Handler } from '../api/context';
import { courts } from '../courts/store';
import { addNotification } from '../notifications/store';
import { readDocument } from '../platform/firestore';
import { Refusal } from '../platform/refusal';
import { runTransaction } from '../platform/transaction';
import { lockAvailablePair } from '../privacy/lookup';
import { completeChallenge } from '../runs/challenges';
import { linkGameToMatch } from '../tournaments/gameLinks';
import { games } from './store';

export const logGame: Handler<'logGame'> = async (input, { viewer, now }) => {
  const { clientId, opponentId, reporterScore, opponentScore } = input;
  const id = deriveGameId(viewer.id, clientId);
  const court = input.courtId ? await readDocument(courts.doc(input.courtId)) : undefined;
  const reportedPlayTime = new Date(input.playedAt ?? now);
  const game: Game = {
    id,
    clientId,
    reporterId: viewer.id,
    opponentId,
    playerIds: [viewer.id, opponentId].sort(),
    pairId: createPairId(viewer.id, opponentId),
    reporterScore,
    opponentScore,
    winnerId: reporterScore > opponentScore ? viewer.id : opponentId,
    courtId: court?.id ?? null,
    tournamentMatchId: null,
    reporterEndorsements: uniq(input.endorsements),
    opponentEndorsements: [],
    status: 'pending',
    disputeReason: null,
    disputedAt: null,
    cancelReason: null,
    mergedGameId: null,
    ratingDeltaWinner: null,
    ratingDeltaLoser: null,
    countsForRating: true,
    playedAt: reportedPlayTime < now ? reportedPlayTime : now,
    createdAt: now,
    resolvedAt: null,
    settledAt: null,
  };

  await runTransaction(async (transaction) => {
    if (await transaction.get(games.doc(id))) return;
    const { viewer: reporter } = await lockAvailablePair(transaction, viewer.id, opponentId);
    if (reporter.heldAt) throw new Refusal('credibility_hold');
    transaction.set(games.doc(id), game);
    if (input.tournamentMatchId)
      await linkGameToMatch(transaction, game, input.tournamentMatchId, now);
    if (input.challengeId) await completeChallenge(transaction, input.challengeId, game.playerIds);
    await addNotification(
      transaction,
      opponentId,
      { kind: 'game_logged', actorId: viewer.id, subjectId: id },
      now,
    );
  });
  return { id };
};
