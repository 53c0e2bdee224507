import { getLocalUrl, PORTS } from './environment';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { findUser } from '../functions/src/account/users';
import { TEST_LOGINS, TEST_PASSWORD } from './logins';
import { seedSampleCity } from './sampleCity';
import { startAppDevServer } from './stack/app';
import { startConsoleDevServer } from './stack/console';
import { runWithoutTriggers, startEmulators } from './stack/emulators';
import { startInbox } from './stack/inbox';
import { assertPrerequisites } from './stack/prerequisites';
import { startScheduler } from './stack/scheduler';
import { runSupervised, waitForSignal } from './stack/supervisor';

function printAddresses(): void {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  const loginLines = Object.entries(TEST_LOGINS).map(
    ([role, email]) => `    ${role.padEnd(15)}${email}`,
  );
  console.log(`
Jabstep is running. Ctrl-C stops it and keeps the data.

  App in a browser   ${getLocalUrl('app')}
  A second player    http://localhost:${PORTS.app} keeps its own sign-in
  App on a phone     http://${lanAddress ?? 'localhost'}:${PORTS.app} in a development build
  Moderator console  ${getLocalUrl('console')}
  Mail inbox         ${getLocalUrl('inbox')}

  Test logins, with the password "${TEST_PASSWORD}":
${loginLines.join('\n')}
`);
}

await runSupervised('dev', async (supervisor) => {
  await assertPrerequisites();
  console.log('Starting the emulators, the app and the console…');
  await startInbox(supervisor);
  await Promise.all([
    // Like Metro, the emulators listen on all interfaces so that a phone can reach them.
    startEmulators(supervisor, {
      host: '0.0.0.0',
      dataDirectory: join(supervisor.outputDirectory, 'data'),
    }),
    startAppDevServer(supervisor),
    startConsoleDevServer(supervisor),
  ]);
  if (!(await findUser({ email: TEST_LOGINS.moderator }))) {
    console.log('Playing through the sample city…');
    await runWithoutTriggers(seedSampleCity);
  }
  startScheduler(supervisor);
  printAddresses();
  await waitForSignal();
});
