import type { Player } from '@jabstep/shared';
import { courts } from '../courts/store';
import { readQuery } from '../platform/firestore';
import type { Transaction } from '../platform/transaction';
import { getCityReference } from './cities';
import { players } from './store';

/**
 * Removes `player.homeCity` from the suggestions if nobody else uses it. A city is free text, so
 * it may identify the only player who typed it.
 */
export async function releaseCity(transaction: Transaction, player: Player): Promise<void> {
  // Read outside the transaction: locking strangers' documents is not worth a suggestion.
  const [residents, cityCourts] = await Promise.all([
    readQuery(players.where('cityKey', '==', player.cityKey).limit(2)),
    readQuery(courts.where('cityKey', '==', player.cityKey).limit(1)),
  ]);
  if (cityCourts.length === 0 && residents.every(({ id }) => id === player.id)) {
    transaction.delete(getCityReference(player.homeCity));
  }
}
