import { existsSync } from 'node:fs';
import { copyFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { context } from 'esbuild';
import firebaseConfig from '../../firebase.json' with { type: 'json' };
import { prepareFunctionsBundle } from '../../scripts/build/functions';
import { formatEnvFile } from '../../scripts/build/settings';
import { resolveFromRoot } from '../../scripts/lib/paths';
import { PROJECT_ID } from '../addresses';
import {
  FUNCTION_SECRETS,
  FUNCTION_SETTINGS,
  getLocalUrl,
  LOOPBACK_HOST,
  PORTS,
} from '../environment';
import type { Supervisor } from './supervisor';

interface EmulatorOptions {
  /** The interface on which Auth, Firestore and Functions listen. */
  host?: string;
  /** Data is imported from here at start and exported here at exit. */
  dataDirectory?: string;
}

async function watchFunctions(supervisor: Supervisor): Promise<void> {
  const directory = join(supervisor.outputDirectory, 'functions');
  const bundler = await context(await prepareFunctionsBundle(directory));
  supervisor.addCleanup(() => bundler.dispose());
  await writeFile(join(directory, '.env.local'), formatEnvFile(FUNCTION_SETTINGS));
  await writeFile(join(directory, '.secret.local'), formatEnvFile(FUNCTION_SECRETS));
  await bundler.rebuild();
  await bundler.watch();
}

/** The CLI takes ports only from a config file, so each stack gets a generated one. */
async function writeEmulatorConfig(directory: string, host: string): Promise<void> {
  const emulators = {
    ...firebaseConfig.emulators,
    auth: { host, port: PORTS.auth },
    firestore: { host, port: PORTS.firestore, websocketPort: PORTS.firestoreWebsocket },
    functions: { host, port: PORTS.functions },
    hub: { host: LOOPBACK_HOST, port: PORTS.hub },
    logging: { host: LOOPBACK_HOST, port: PORTS.logging },
    eventarc: { host: LOOPBACK_HOST, port: PORTS.eventarc },
    tasks: { host: LOOPBACK_HOST, port: PORTS.tasks },
  };
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { ...firebaseConfig.functions, source: 'functions' },
    emulators,
  };
  await copyFile(resolveFromRoot('firestore.rules'), join(directory, 'firestore.rules'));
  await writeFile(join(directory, 'firebase.json'), JSON.stringify(config));
}

export async function startEmulators(
  supervisor: Supervisor,
  { host = LOOPBACK_HOST, dataDirectory }: EmulatorOptions = {},
): Promise<void> {
  await watchFunctions(supervisor);
  await writeEmulatorConfig(supervisor.outputDirectory, host);
  const commandArguments = [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT_ID,
  ];
  if (dataDirectory) commandArguments.push('--export-on-exit', dataDirectory);
  if (dataDirectory && existsSync(dataDirectory)) commandArguments.push('--import', dataDirectory);
  await supervisor.startProcess({
    command: 'firebase',
    commandArguments,
    cwd: supervisor.outputDirectory,
    readyPattern: /All emulators ready/,
    echoPattern: /"severity":"ERROR"|Failed to load/,
  });
}

/** The emulator starts a process per overlapping trigger, so bulk writes run with triggers off. */
export async function runWithoutTriggers(task: () => Promise<void>): Promise<void> {
  await fetch(`${getLocalUrl('hub')}/functions/disableBackgroundTriggers`, { method: 'PUT' });
  try {
    await task();
  } finally {
    await fetch(`${getLocalUrl('hub')}/functions/enableBackgroundTriggers`, { method: 'PUT' });
  }
}
