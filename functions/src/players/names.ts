import { deriveId, createUniquenessKey } from '@jabstep/shared';
import { getCollection } from '../platform/firestore';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';

const nameClaims = getCollection<{ id: string; playerId: string }>('nameClaims');

function getClaimReference(displayName: string) {
  return nameClaims.doc(deriveId(createUniquenessKey(displayName)));
}

export async function claimName(
  transaction: Transaction,
  playerId: string,
  displayName: string,
): Promise<void> {
  const reference = getClaimReference(displayName);
  if (await transaction.get(reference)) throw new Refusal('name_taken', { field: 'displayName' });
  transaction.set(reference, { playerId });
}

export function releaseName(transaction: Transaction, displayName: string): void {
  transaction.delete(getClaimReference(displayName));
}
