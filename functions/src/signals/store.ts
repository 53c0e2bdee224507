import type { Signal } from '@jabstep/shared';
import { getCollection } from '../platform/firestore';

export const signals = getCollection<Signal>('signals');
