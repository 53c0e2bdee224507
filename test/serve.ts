import './support/testPorts';
import { runSupervised, waitForSignal } from '../dev/stack/supervisor';
import { startBackend, startWebClients } from './support/stack';

await runSupervised('test', async (supervisor) => {
  await startBackend(supervisor);
  await startWebClients(supervisor);
  console.log('The test stack is ready. Run vitest, jest or playwright in another terminal.');
  await waitForSignal();
});
