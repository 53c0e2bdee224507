import { readdir, readFile } from 'node:fs/promises';
import { dirname, join, relative, resolve } from 'node:path';
import { CommandError } from '../lib/cli';
import { ROOT_DIRECTORY } from '../lib/paths';

const UNSHIPPABLE_PATH = /^(dev|test|bench)\/|^(apps|packages|functions)\/.*\.test\.tsx?$/;

/** Metro writes sources as `/path/from/root`, and esbuild relative to the map. */
function resolveSource(mapPath: string, source: string): string {
  if (source.startsWith('/')) return source.replace(ROOT_DIRECTORY, '').slice(1);
  return relative(ROOT_DIRECTORY, resolve(dirname(mapPath), source));
}

/** Throws if any source map under `outputDirectory` lists a development or test file. */
export async function assertOnlyShippableSources(outputDirectory: string): Promise<void> {
  const mapPaths = (await readdir(outputDirectory, { recursive: true }))
    .filter((path) => path.endsWith('.map'))
    .map((path) => join(outputDirectory, path));
  if (mapPaths.length === 0) throw new CommandError(`No source map to check in ${outputDirectory}`);
  for (const mapPath of mapPaths) {
    const { sources } = JSON.parse(await readFile(mapPath, 'utf8')) as { sources: string[] };
    const unshippableSources = sources
      .map((source) => resolveSource(mapPath, source))
      .filter((path) => UNSHIPPABLE_PATH.test(path));
    if (unshippableSources.length > 0)
      throw new CommandError(`${mapPath} includes ${unshippableSources.join(', ')}`);
  }
}
