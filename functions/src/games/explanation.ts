import { clampCredibility, getPerspective } from '@jabstep/shared';
import type { Handler } from '../api/context';
import { readDocument } from '../platform/firestore';
import { Refusal } from '../platform/refusal';
import { players } from '../players/store';
import { canSeeProfile } from '../privacy/policy';
import { getLedgerReference } from './ledger';
import { games } from './store';

export const explainGame: Handler<'explainGame'> = async ({ gameId }, { viewer }) => {
  const [game, entry, reversal] = await Promise.all([
    readDocument(games.doc(gameId)),
    readDocument(getLedgerReference({ kind: 'game', sourceId: gameId, playerId: viewer.id })),
    readDocument(getLedgerReference({ kind: 'reversal', sourceId: gameId, playerId: viewer.id })),
  ]);
  if (!game || !entry?.calculation) throw new Refusal('game_not_found');
  const opponent = await readDocument(players.doc(getPerspective(game, viewer.id).opponentId));
  const { baseGain, streakAfter, badges } = entry.calculation;
  const { rating, credibility } = entry.calculation.opponent;
  return {
    ratingBefore: entry.ratingBefore,
    ratingAfter: entry.ratingBefore + entry.ratingDelta,
    credibilityBefore: entry.credibilityBefore,
    credibilityAfter: clampCredibility(entry.credibilityBefore + entry.credibilityDelta),
    streakAfter,
    badges,
    opponentFigures:
      opponent && canSeeProfile(viewer, opponent) ? { rating, credibility, baseGain } : null,
    isReversed: reversal !== undefined,
  };
};
