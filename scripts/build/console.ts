import { relative } from 'node:path';
import { resolveFromRoot } from '../lib/paths';
import { runTool } from '../lib/tools';
import type { ReleaseSettings } from './settings';

export const CONSOLE_DIRECTORY = resolveFromRoot('apps/console');

/** Writes the static site to `outputDirectory`. Next embeds `environment` in the bundle. */
export function exportConsole(
  outputDirectory: string,
  environment: Record<string, string | undefined>,
): Promise<void> {
  return runTool('next', ['build'], {
    cwd: CONSOLE_DIRECTORY,
    env: { ...environment, CONSOLE_OUTPUT_DIRECTORY: relative(CONSOLE_DIRECTORY, outputDirectory) },
  });
}

export function buildConsole(settings: ReleaseSettings): Promise<void> {
  return exportConsole(resolveFromRoot('apps/console/dist'), {
    NEXT_PUBLIC_FIREBASE_PROJECT_ID: settings.FIREBASE_PROJECT_ID,
    NEXT_PUBLIC_FIREBASE_API_KEY: settings.FIREBASE_API_KEY,
  });
}
