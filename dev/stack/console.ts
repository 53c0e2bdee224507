import { join } from 'node:path';
import sirv from 'sirv';
import { CONSOLE_DIRECTORY, exportConsole } from '../../scripts/build/console';
import { PROJECT_ID } from '../addresses';
import { getLocalUrl, LOOPBACK_HOST, PORTS } from '../environment';
import type { Supervisor } from './supervisor';

const CONSOLE_SETTINGS = {
  NEXT_PUBLIC_FIREBASE_PROJECT_ID: PROJECT_ID,
  NEXT_PUBLIC_FIREBASE_API_KEY: 'local',
  NEXT_PUBLIC_AUTH_URL: getLocalUrl('auth'),
  NEXT_PUBLIC_FIRESTORE_URL: getLocalUrl('firestore'),
  NEXT_PUBLIC_FUNCTIONS_URL: getLocalUrl('functions'),
};

export function startConsoleDevServer(supervisor: Supervisor): Promise<void> {
  return supervisor.startProcess({
    command: 'next',
    commandArguments: ['dev', '--hostname', LOOPBACK_HOST, '--port', String(PORTS.console)],
    cwd: CONSOLE_DIRECTORY,
    env: CONSOLE_SETTINGS,
    readyPattern: /Ready in/,
    echoPattern: /Error/,
  });
}

export async function exportAndServeConsole(supervisor: Supervisor): Promise<void> {
  const outputDirectory = join(supervisor.outputDirectory, 'console');
  await exportConsole(outputDirectory, CONSOLE_SETTINGS);
  await supervisor.startHttpServer(PORTS.console, sirv(outputDirectory, { dev: true }));
}
