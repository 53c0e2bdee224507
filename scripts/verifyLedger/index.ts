import { CommandError, runCommand } from '../lib/cli';
import { selectProject } from '../lib/project';
import { formatMismatch } from './mismatch';

await runCommand(async () => {
  if (process.argv.length > 2) throw new CommandError('ledger:verify takes no arguments.');
  console.log(`Verifying project ${selectProject()}.`);
  const { formatVerification, verifyLedger } = await import('./verifyLedger');
  const verification = await verifyLedger();
  for (const mismatch of verification.mismatches) console.log(formatMismatch(mismatch));
  console.log(formatVerification(verification));
  if (verification.mismatches.length > 0) process.exitCode = 1;
});
