import type { RunSummary } from '@jabstep/shared';

export function describeSkillRange({ minRating }: RunSummary): string {
  return minRating ? `${minRating}+` : 'All levels';
}

export function describeHeadcount({ headcount, capacity }: RunSummary): string {
  return `${headcount} of ${capacity} going`;
}

export function getCourtName({ court }: RunSummary): string {
  return court?.name ?? 'Removed court';
}

export function isUpcoming({ status }: RunSummary): boolean {
  return status === 'open' || status === 'full';
}

export function describeChallengeStatus(run: RunSummary): string {
  if (run.challenge?.status === 'declined') return 'Declined';
  if (run.status === 'cancelled') return 'Called off';
  if (run.challenge?.status === 'lapsed') return 'Lapsed';
  if (run.status === 'done') return 'Over';
  if (run.challenge?.status === 'accepted') return 'Accepted';
  return run.isAttending ? 'Waiting for an answer' : 'Needs your answer';
}
