import type { Signal } from '@jabstep/shared';
import { getCollection } from '../platform/firestore';

export const signals = getCollection<Signal>('signals');

/** The next scan reads the games resolved at or after `resumeAt`. */
export const scanCheckpoint = getCollection<{ id: string; resumeAt: Date }>('signalScans').doc(
  'checkpoint',
);

export function queryPlayerSignals(playerId: string) {
  return signals.where('playerId', '==', playerId);
}
