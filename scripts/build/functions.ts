import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { BuildOptions } from 'esbuild';
import { resolveFromRoot } from '../lib/paths';

// Installed at deploy time. Everything else is bundled.
const RUNTIME_PACKAGES = [
  'firebase-admin',
  'firebase-functions',
  'nodemailer',
  'obscenity',
  'sharp',
];

async function readInstalledVersion(packageName: string): Promise<string> {
  const manifest = await readFile(
    resolveFromRoot('node_modules', packageName, 'package.json'),
    'utf8',
  );
  return (JSON.parse(manifest) as { version: string }).version;
}

/** Empties `outputDirectory`, writes its `package.json`, and returns the options that bundle into it. */
export async function prepareFunctionsBundle(outputDirectory: string): Promise<BuildOptions> {
  const dependencies: Record<string, string> = {};
  for (const name of RUNTIME_PACKAGES) dependencies[name] = await readInstalledVersion(name);
  const manifest = { name: 'jabstep-functions', private: true, main: 'index.js', dependencies };

  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  return {
    entryPoints: [resolveFromRoot('functions/src/index.ts')],
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    mainFields: ['module', 'main'],
    sourcemap: true,
    external: RUNTIME_PACKAGES,
  };
}
