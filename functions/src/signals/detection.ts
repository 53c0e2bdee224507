import { getEnumValues, SIGNAL_LABELS, type SignalKind } from '@jabstep/shared';
import { detectDodgedLosses } from './dodgedLosses';
import { detectFeeders } from './feeders';
import type { Detector, Finding } from './finding';
import { detectMaxedPair, detectVolume } from './gameFrequency';
import type { SignalGame, SignalInputs } from './inputs';
import { SIGNAL_THRESHOLDS } from './thresholds';

const DETECTORS: Record<SignalKind, Detector> = {
  feeders: detectFeeders,
  maxed_pair: detectMaxedPair,
  volume: detectVolume,
  dodged_losses: detectDodgedLosses,
};

export function detectSignalKinds(
  inputs: SignalInputs,
  thresholds = SIGNAL_THRESHOLDS,
): SignalKind[] {
  return getEnumValues(SIGNAL_LABELS).filter((kind) => DETECTORS[kind](inputs, thresholds));
}

/** Ignores games resolved up to `reviewedAt`, so later games must meet the threshold alone. */
export function findUnreviewedEvidence(
  kind: SignalKind,
  inputs: SignalInputs,
  reviewedAt: Date | null,
): Finding | null {
  const isUnreviewed = (game: SignalGame) => reviewedAt === null || game.resolvedAt > reviewedAt;
  const unreviewedInputs = {
    ...inputs,
    confirmedGames: inputs.confirmedGames.filter(isUnreviewed),
    expiredLosses: inputs.expiredLosses.filter(isUnreviewed),
    blockedLosses: inputs.blockedLosses.filter(isUnreviewed),
  };
  return DETECTORS[kind](unreviewedInputs, SIGNAL_THRESHOLDS);
}
