import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import sirv from 'sirv';
import { resolveFromRoot } from '../../scripts/lib/paths';
import { runTool } from '../../scripts/lib/tools';
import { PORTS } from '../environment';
import type { Supervisor } from './supervisor';

const APP_DIRECTORY = resolveFromRoot('dev/app');

// In a browser, Skia and the QR scanner need these files and would fetch them from a CDN.
const BROWSER_RUNTIME_FILES = [
  'canvaskit-wasm/bin/full/canvaskit.js',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'zxing-wasm/reader/zxing_reader.wasm',
];

async function copyBrowserRuntimeFiles(): Promise<void> {
  const require = createRequire(import.meta.url);
  for (const file of BROWSER_RUNTIME_FILES)
    await cp(require.resolve(file), join(APP_DIRECTORY, 'public', basename(file)));
}

export async function startAppDevServer(supervisor: Supervisor): Promise<void> {
  await copyBrowserRuntimeFiles();
  await supervisor.startProcess({
    command: 'expo',
    commandArguments: ['start', '--dev-client', '--port', String(PORTS.app)],
    cwd: APP_DIRECTORY,
    readyPattern: /Waiting on/,
    echoPattern: /Bundled|ERROR|WARN|failed/,
  });
}

export async function exportWebApp(): Promise<void> {
  await copyBrowserRuntimeFiles();
  await runTool('expo', ['export', '--platform', 'web'], { cwd: APP_DIRECTORY });
}

export function serveWebExport(supervisor: Supervisor): Promise<void> {
  return supervisor.startHttpServer(
    PORTS.app,
    sirv(join(APP_DIRECTORY, 'dist'), { single: true, dev: true }),
  );
}
