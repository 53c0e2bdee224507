import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { CommandError } from '../lib/cli';
import { loadEnvFile } from '../lib/envFile';
import { resolveFromRoot } from '../lib/paths';

export type ReleaseSettings = Record<string, string>;

/** Returns every setting that `.env.example` lists, from the environment or from `.env`. */
export function loadReleaseSettings(): ReleaseSettings {
  loadEnvFile();
  const names = Object.keys(parseEnv(readFileSync(resolveFromRoot('.env.example'), 'utf8')));
  const settings = Object.fromEntries(
    names.map((name) => [name, (process.env[name] ?? '').trim().replace(/\/$/, '')]),
  );
  const missingNames = names.filter((name) => !settings[name]);
  if (missingNames.length > 0)
    throw new CommandError(`Missing settings: ${missingNames.join(', ')}. See .env.example.`);
  return settings;
}

export function formatEnvFile(variables: Record<string, string>): string {
  return Object.entries(variables)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join('');
}
