import { existsSync } from 'node:fs';
import { resolveFromRoot } from './paths';

/** Adds the variables of `.env`, if it exists. Variables that are already set take precedence. */
export function loadEnvFile(): void {
  const path = resolveFromRoot('.env');
  if (existsSync(path)) process.loadEnvFile(path);
}
