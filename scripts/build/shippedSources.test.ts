import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { resolveFromRoot } from '../lib/paths';
import { assertOnlyShippableSources } from './shippedSources';

let outputDirectory;
beforeEach(async () => {
  outputDirectory = await mkdtemp(join(tmpdir(), 'jabstep-'));
});
afterEach(() => rm(outputDirectory, { recursive: true }));

async function checkSources(...sources) {
  await writeFile(join(outputDirectory, 'index.js.map'), JSON.stringify({ sources }));
  return assertOnlyShippableSources(outputDirectory);
}

test('accepts app and library sources', async () => {
  await expect(
    checkSources('/apps/native/App.tsx', '/node_modules/library/dev/index.js'),
  ).resolves.toBeUndefined();
});

test.each(['/dev/logins.ts', '/test/support/actions.ts', '/packages/shared/src/geo.test.ts'])(
  'rejects the Metro source %s',
  async (source) => {
    await expect(checkSources(source)).rejects.toThrow(source.slice(1));
  },
);

test('rejects a development file that is listed relative to the map', async () => {
  await expect(
    checkSources(relative(outputDirectory, resolveFromRoot('dev/logins.ts'))),
  ).rejects.toThrow('dev/logins.ts');
});

test('fails if there is no source map to check', async () => {
  await expect(assertOnlyShippableSources(outputDirectory)).rejects.toThrow('No source map');
});
