import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { runCommand } from '../lib/cli';
import { resolveFromRoot } from '../lib/paths';
import { runTool } from '../lib/tools';
import { buildConsole } from './console';
import { prepareFunctionsBundle } from './functions';
import { formatEnvFile, loadReleaseSettings, type ReleaseSettings } from './settings';
import { assertOnlyShippableSources } from './shippedSources';

const CLIENT_SETTING_PREFIX = /^(FIREBASE|GOOGLE)_/;

async function buildFunctions(settings: ReleaseSettings): Promise<void> {
  const outputDirectory = resolveFromRoot('functions/dist');
  await build(await prepareFunctionsBundle(outputDirectory));
  const serverSettings = Object.entries(settings).filter(
    ([name]) => !CLIENT_SETTING_PREFIX.test(name),
  );
  await writeFile(join(outputDirectory, '.env'), formatEnvFile(Object.fromEntries(serverSettings)));
  await assertOnlyShippableSources(outputDirectory);
}

async function buildApp(): Promise<void> {
  await runTool('expo', ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'], {
    cwd: resolveFromRoot('apps/native'),
  });
  await assertOnlyShippableSources(resolveFromRoot('apps/native/dist'));
}

await runCommand(async () => {
  const settings = loadReleaseSettings();
  await buildFunctions(settings);
  await buildConsole(settings);
  await buildApp();
});
