import '../environment';
import { MINUTE_MS } from '@jabstep/shared';
import type { ScheduleFunction } from 'firebase-functions/scheduler';
import * as deployedFunctions from '../../functions/src/index';
import type { Supervisor } from './supervisor';

const SCHEDULED_JOBS = Object.values(deployedFunctions).filter(
  (candidate): candidate is ScheduleFunction => 'scheduleTrigger' in candidate.__endpoint,
);

async function runScheduledJobs(): Promise<void> {
  for (const job of SCHEDULED_JOBS) await job.run({ scheduleTime: new Date().toISOString() });
}

/** The emulator runs no schedules without Pub/Sub, so every job runs here once a minute. */
export function startScheduler(supervisor: Supervisor): void {
  const timer = setInterval(() => void runScheduledJobs().catch(console.error), MINUTE_MS);
  supervisor.addCleanup(() => clearInterval(timer));
}
