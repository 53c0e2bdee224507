import { randomInt } from 'node:crypto';
import type { AuditAction, Player } from '@jabstep/shared';
import type { ContextByAccess, Handler } from '../api/context';
import { Refusal } from '../platform/refusal';
import { runTransaction, type Transaction } from '../platform/transaction';
import { replaceAvatar } from '../players/avatars';
import { claimName, releaseName } from '../players/names';
import { players, savePlayer } from '../players/store';
import { decideWithFollowUp } from './followUps';
import { syncHoldReview } from './penalties';
import { addRuling, recordDecision } from './store';

async function lockPlayer(transaction: Transaction, playerId: string): Promise<Player> {
  const player = await transaction.get(players.doc(playerId));
  if (!player || player.status === 'deleted') throw new Refusal('player_unavailable');
  return player;
}

function recordPlayerDecision(
  transaction: Transaction,
  action: AuditAction,
  { playerId, note }: { playerId: string; note: string },
  context: ContextByAccess['moderator'],
): void {
  recordDecision(
    transaction,
    { action, subjectId: playerId, playerIds: [playerId], note },
    context,
  );
}

export const suspendPlayer: Handler<'suspendPlayer'> = (input, context) =>
  decideWithFollowUp(
    { id: input.playerId, kind: 'suspension' },
    context.now,
    async (transaction) => {
      const { id: playerId, status } = await lockPlayer(transaction, input.playerId);
      if (status === 'suspended') return;
      recordPlayerDecision(transaction, 'player_suspended', input, context);
      await savePlayer(transaction, playerId, {
        status: 'suspended',
        suspensionReason: input.note,
      });
      await syncHoldReview(transaction, playerId);
    },
  );

export const reinstatePlayer: Handler<'reinstatePlayer'> = (input, context) =>
  runTransaction(async (transaction) => {
    const { id: playerId, status } = await lockPlayer(transaction, input.playerId);
    if (status !== 'suspended')
      throw new Refusal('case_closed', { message: 'That player is not suspended.' });
    recordPlayerDecision(transaction, 'player_reinstated', input, context);
    await savePlayer(transaction, playerId, { status: 'active', suspensionReason: null });
    await syncHoldReview(transaction, playerId);
    await addRuling(transaction, { playerId, kind: 'account_reinstated' }, context.now);
  });

export const liftHold: Handler<'liftHold'> = (input, context) =>
  runTransaction(async (transaction) => {
    const { id: playerId, heldAt, status } = await lockPlayer(transaction, input.playerId);
    if (!heldAt || status !== 'active') throw new Refusal('case_closed');
    recordPlayerDecision(transaction, 'hold_lifted', input, context);
    await savePlayer(transaction, playerId, { heldAt: null });
    await syncHoldReview(transaction, playerId);
    await addRuling(transaction, { playerId, kind: 'hold_lifted', note: input.note }, context.now);
  });

export const resetPlayerName: Handler<'resetPlayerName'> = (input, context) =>
  runTransaction(async (transaction) => {
    const { playerId, note } = input;
    const player = await lockPlayer(transaction, playerId);
    recordPlayerDecision(transaction, 'name_reset', input, context);
    const displayName = `Player ${randomInt(10_000_000, 100_000_000)}`;
    releaseName(transaction, player.displayName);
    await claimName(transaction, playerId, displayName);
    await savePlayer(transaction, playerId, { displayName });
    await addRuling(transaction, { playerId, kind: 'profile_reset', note }, context.now);
  });

export const resetPlayerAvatar: Handler<'resetPlayerAvatar'> = (input, context) =>
  runTransaction(async (transaction) => {
    const { playerId, note } = input;
    const player = await lockPlayer(transaction, playerId);
    if (!player.avatarUrl)
      throw new Refusal('case_closed', { message: 'That player has no photo.' });
    recordPlayerDecision(transaction, 'avatar_reset', input, context);
    const avatarUrl = await replaceAvatar(transaction, playerId, null);
    await savePlayer(transaction, playerId, { avatarUrl });
    await addRuling(transaction, { playerId, kind: 'profile_reset', note }, context.now);
  });
