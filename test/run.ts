import './support/testPorts';
import { runSupervised } from '../dev/stack/supervisor';
import { runTool } from '../scripts/lib/tools';
import { assertIndexesCoverQueries } from './support/indexCoverage';
import { assertEveryRuleEvaluated, clearRuleCoverage } from './support/ruleCoverage';
import { startBackend, startWebClients } from './support/stack';

await runSupervised('test', async (supervisor) => {
  await runTool('vitest', ['run', '--project', 'unit']);
  await startBackend(supervisor);
  await clearRuleCoverage();
  // The server suite mostly waits on the emulator, which leaves time for the web exports.
  await Promise.all([
    runTool('vitest', ['run', '--project', 'server']),
    startWebClients(supervisor),
  ]);
  await assertEveryRuleEvaluated();
  await runTool('jest', []);
  await runTool('playwright', ['test', '--project', 'screens', '--project', 'journeys']);
  await assertIndexesCoverQueries();
});
