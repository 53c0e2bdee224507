import './support/testPorts';
import { runSupervised } from '../dev/stack/supervisor';
import { runTool } from '../scripts/lib/tools';
import { startBackend, startWebClients } from './support/stack';

await runSupervised('test', async (supervisor) => {
  await startBackend(supervisor);
  await startWebClients(supervisor);
  await runTool('playwright', ['test']);
  console.log('Screenshots are in .output/screens.');
});
