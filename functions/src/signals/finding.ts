import type { Signal } from '@jabstep/shared';
import type { SignalInputs } from './inputs';
import type { SignalThresholds } from './thresholds';

export type Finding = Pick<Signal, 'evidence' | 'relatedPlayerIds'>;

export type Detector = (inputs: SignalInputs, thresholds: SignalThresholds) => Finding | null;

export function formatShare(count: number, totalCount: number): string {
  return `${Math.round((100 * count) / totalCount)}%`;
}
