import { addMilliseconds, DAY_MS } from '@jabstep/shared';
import { courts } from '../courts/store';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { getCourtFields, getRunStatus, runs, type Run } from './store';

const MAX_LEAD_TIME_MS = 366 * DAY_MS;

export function assertValidStart(startsAt: Date, now: Date): void {
  if (startsAt <= now) throw new Refusal('start_in_past', { field: 'startsAt' });
  if (startsAt > addMilliseconds(now, MAX_LEAD_TIME_MS))
    throw new Refusal('start_too_distant', { field: 'startsAt' });
}

export function assertUpcoming(run: Run, now: Date): void {
  if (!['open', 'full'].includes(getRunStatus(run, now))) throw new Refusal('run_closed');
}

export async function readCourtFields(transaction: Transaction, courtId: string) {
  const court = await transaction.get(courts.doc(courtId));
  if (!court) throw new Refusal('court_not_found', { field: 'courtId' });
  return getCourtFields(court);
}

export async function lockRun(transaction: Transaction, runId: string): Promise<Run> {
  const run = await transaction.get(runs.doc(runId));
  if (!run) throw new Refusal('run_not_found');
  return run;
}
