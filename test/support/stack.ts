import { seedSampleCity } from '../../dev/sampleCity';
import { exportWebApp, serveWebExport } from '../../dev/stack/app';
import { exportAndServeConsole } from '../../dev/stack/console';
import { runWithoutTriggers, startEmulators } from '../../dev/stack/emulators';
import { startInbox } from '../../dev/stack/inbox';
import { assertPrerequisites } from '../../dev/stack/prerequisites';

export async function startBackend(supervisor) {
  await assertPrerequisites();
  await startInbox(supervisor);
  await startEmulators(supervisor);
  await runWithoutTriggers(seedSampleCity);
}

export async function startWebClients(supervisor) {
  await exportWebApp();
  await serveWebExport(supervisor);
  await exportAndServeConsole(supervisor);
}
