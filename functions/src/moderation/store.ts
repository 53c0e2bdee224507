import type { AuditEntry, HoldReview, Ruling } from '@jabstep/shared';
import type { Query } from 'firebase-admin/firestore';
import { addNotification } from '../notifications/store';
import { getCollection } from '../platform/firestore';
import { readPage } from '../platform/pagination';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { players } from '../players/store';

export const PAGE_SIZE = 25;

export const auditLog = getCollection<AuditEntry>('auditLog');
export const rulings = getCollection<Ruling>('rulings');
/** Separate from `players`, so that the hold queue's listener reads no player document. */
export const holdReviews = getCollection<HoldReview>('holdReviews');

export function queryRulings(playerId: string): Query<Ruling> {
  return rulings.where('playerId', '==', playerId);
}

export function queryAuditEntries(playerId: string): Query<AuditEntry> {
  return auditLog.where('playerIds', 'array-contains', playerId);
}

export function readNewestPage<Data extends { id: string; createdAt: Date }>(
  query: Query<Data>,
  cursor: string | null | undefined,
) {
  return readPage(query, { orderBy: 'createdAt', direction: 'desc', pageSize: PAGE_SIZE, cursor });
}

/**
 * Logs a decision. It refuses, and so aborts `transaction`, if `moderatorId` is in `playerIds`:
 * no logged decision can skip the conflict-of-interest check.
 */
export function recordDecision(
  transaction: Transaction,
  decision: Pick<AuditEntry, 'action' | 'subjectId' | 'playerIds' | 'note'>,
  { moderatorId, now }: { moderatorId: string | null; now: Date },
): void {
  if (moderatorId && decision.playerIds.includes(moderatorId))
    throw new Refusal('conflict_of_interest');
  transaction.set(auditLog.doc(), { ...decision, moderatorId, createdAt: now });
}

type RulingFields = Pick<Ruling, 'playerId' | 'kind'> & Partial<Omit<Ruling, 'id' | 'createdAt'>>;

/** Adds a ruling to the player's own record and notifies them, unless they are deleted. */
export async function addRuling(
  transaction: Transaction,
  fields: RulingFields,
  now: Date,
): Promise<void> {
  const { playerId, kind, gameId, otherPlayerId } = fields;
  const player = await transaction.getExisting(players.doc(playerId));
  if (player.status === 'deleted') return;
  const reference = rulings.doc();
  transaction.set(reference, {
    otherPlayerId: null,
    gameId: null,
    reportReason: null,
    credibilityDelta: 0,
    ratingDelta: 0,
    note: null,
    ...fields,
    createdAt: now,
  });
  await addNotification(
    transaction,
    playerId,
    { kind, subjectId: gameId ?? reference.id, actorId: otherPlayerId ?? undefined },
    now,
  );
}
