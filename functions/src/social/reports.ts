import { randomUUID } from 'node:crypto';
import { createPairId, type ActionInput, type Report } from '@jabstep/shared';
import type { Handler } from '../api/context';
import { games } from '../games/store';
import { assertMember, getMessages } from '../groups/store';
import { readDocument } from '../platform/firestore';
import { Refusal } from '../platform/refusal';
import { players } from '../players/store';
import type { Viewer } from '../privacy/viewer';
import { reports } from './store';

async function copyReportedMessage(
  viewer: Viewer,
  { playerId, groupId, messageId }: ActionInput<'reportPlayer'>,
): Promise<Report['message']> {
  if (!groupId || !messageId) return null;
  assertMember(viewer, groupId);
  const message = await readDocument(getMessages(groupId).doc(messageId));
  if (!message?.text || message.authorId !== playerId) throw new Refusal('message_not_found');
  return { groupId, messageId, text: message.text };
}

/** Works across a block, so that blocking first does not shield anyone from a report. */
export const reportPlayer: Handler<'reportPlayer'> = async (input, { viewer, now }) => {
  const { playerId, gameId = null, reason, note = null } = input;
  if (playerId === viewer.id) throw new Refusal('self_target');
  if (!(await readDocument(players.doc(playerId)))) throw new Refusal('player_unavailable');
  if (gameId) {
    const game = await readDocument(games.doc(gameId));
    if (game?.pairId !== createPairId(viewer.id, playerId)) throw new Refusal('game_not_found');
  }
  const id = randomUUID();
  const message = await copyReportedMessage(viewer, input);
  await reports.doc(id).set({
    id,
    reporterId: viewer.id,
    targetPlayerId: playerId,
    gameId,
    message,
    reason,
    note,
    status: 'open',
    createdAt: now,
    resolvedAt: null,
  });
  return { id };
};
