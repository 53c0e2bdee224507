import type { CrashReporter } from '../lib/crashReporter';

const REPORT_TIMEOUT_MS = 1500;

/** The default handler ends the process on a fatal error, so it waits briefly for the report. */
export function reportUncaughtErrors(crashReporter: CrashReporter): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const timeout = new Promise((resolve) => setTimeout(resolve, REPORT_TIMEOUT_MS));
    void Promise.race([crashReporter.report(error), timeout]).then(() =>
      defaultHandler(error, isFatal),
    );
  });
}
