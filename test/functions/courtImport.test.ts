import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import { execa } from 'execa';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { saveCourt } from '../../functions/src/courts/store';
import { runTransaction } from '../../functions/src/platform/transaction';
import { BATCH_SIZE } from '../../scripts/importCourts/courtWriter';
import { importCourts } from '../../scripts/importCourts/importCourts';
import { parseOptions } from '../../scripts/importCourts/options';
import { addCourt, createPlayer } from '../support/actions';
import { createModerator } from '../support/consoleActions';
import { clearDatabase, readCollection } from '../support/database';

const RUCKER_CSV = 'name,lat,lng\nRucker Park,40.8296,-73.9362';

const directory = mkdtempSync(join(tmpdir(), 'courts-'));
const filePath = join(directory, 'courts.csv');
afterAll(() => rmSync(directory, { recursive: true }));
beforeEach(clearDatabase);

/** Returns the lines that the command printed. */
async function runImport(content, ...extraArguments) {
  writeFileSync(filePath, content);
  const lines = [];
  await importCourts(parseOptions([filePath, '--city', 'New York', ...extraArguments]), (line) =>
    lines.push(line),
  );
  return lines;
}

test('players find an imported court nearby, with its credit', async () => {
  await runImport(RUCKER_CSV, '--credit', 'NYC Parks');
  const player = await createPlayer();
  const { courts } = await player.call('findCourts', { lat: 40.83, lng: -73.94 });
  expect(courts).toMatchObject([{ name: 'Rucker Park', city: 'New York', credit: 'NYC Parks' }]);
});

test('the imported city becomes a suggestion', async () => {
  await runImport(RUCKER_CSV);
  const player = await createPlayer();
  const { cities } = await player.call('suggestCities', { query: 'new' });
  expect(cities).toMatchObject([{ name: 'New York' }]);
});

test('a second run changes nothing', async () => {
  const content = `${RUCKER_CSV}\nTwin,40.8297,-73.9362\nNowhere,,`;
  expect((await runImport(content)).at(-1)).toBe('1 added, 1 merged, 1 skipped');
  const courtsBefore = await readCollection('courts');
  expect((await runImport(content)).at(-1)).toBe('0 added, 2 merged, 1 skipped');
  expect(await readCollection('courts')).toEqual(courtsBefore);
});

test("merges with a player's court across a tile boundary", async () => {
  await addCourt(await createPlayer(), { lat: 51.48, lng: 0.0001 });
  const lines = await runImport('name,lat,lng\nGreenwich,51.48,-0.0001');
  expect(lines.at(-1)).toBe('0 added, 1 merged, 0 skipped');
});

test('keeps the position of a court that was moved after its import', async () => {
  await runImport(RUCKER_CSV);
  const [court] = await readCollection('courts');
  await runTransaction((transaction) => saveCourt(transaction, { ...court, lat: 40.84 }));
  await runImport(RUCKER_CSV);
  expect(await readCollection('courts')).toMatchObject([{ lat: 40.84 }]);
});

test('does not restore a court that a moderator removed', async () => {
  await runImport(RUCKER_CSV);
  const [court] = await readCollection('courts');
  await (await createModerator()).decide('removeCourt', { courtId: court.id });
  await runImport(RUCKER_CSV);
  expect(await readCollection('courts')).toEqual([]);
});

test('saves and reports every batch', async () => {
  const rows = range(BATCH_SIZE + 1).map((index) => `${40 + index / 1000},-73.9`);
  const lines = await runImport(['lat,lng', ...rows].join('\n'));
  expect(lines).toContain('Processed 200 of 201 courts.');
  expect((await readCollection('tiles')).flatMap((tile) => tile.courts)).toHaveLength(201);
});

test('writes nothing if the end of the file is malformed', async () => {
  await expect(runImport(`${RUCKER_CSV}\n"Unclosed,40.9,-73.9`)).rejects.toThrow(/row 3/);
  expect(await readCollection('courts')).toEqual([]);
});

test('a dry run needs no project and writes nothing', async () => {
  writeFileSync(filePath, RUCKER_CSV);
  const { stdout } = await execa({
    env: { GCLOUD_PROJECT: '' },
    lines: true,
  })`npm run --silent courts:import -- ${filePath} --city Harlem --dry-run`;
  expect(stdout.at(-1)).toBe('1 added, 0 merged, 0 skipped');
  expect(await readCollection('courts')).toEqual([]);
});
