import { onSchedule, type ScheduleOptions } from 'firebase-functions/scheduler';

/** Defines a scheduled function whose clock is the event's `scheduleTime`. */
export function defineJob(options: ScheduleOptions, runJob: (now: Date) => Promise<void>) {
  return onSchedule({ timeoutSeconds: 540, ...options }, (event) =>
    runJob(new Date(event.scheduleTime)),
  );
}
