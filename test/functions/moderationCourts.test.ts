import { beforeAll, describe, expect, test } from 'vitest';
import {
  addCourt,
  addHoursToNow,
  createPlayers,
  createRun,
  getIds,
  getRefusalReason,
  playConfirmedGame,
} from '../support/actions';
import { createModerator, readAuditEntries } from '../support/consoleActions';
import {
  database,
  readCollection,
  readDocument,
  readGame,
  readNotificationKinds,
} from '../support/database';

const MUNICH = { lat: 48.14, lng: 11.58 };
const MUNICH_TILE_ID = 'u281';

let moderator, host, opponent;
beforeAll(async () => {
  moderator = await createModerator();
  [host, opponent] = await createPlayers(2);
});

async function createUsedCourt(name) {
  const courtId = await addCourt(host, { name });
  const runId = await createRun(host, { courtId });
  return { courtId, runId, gameId: await playConfirmedGame(host, opponent, { courtId }) };
}

async function readVisits(courtId) {
  return (await readCollection('courtVisits')).filter((visit) => visit.courtId === courtId);
}

describe('an updated court', () => {
  let courtId, runId;
  beforeAll(async () => {
    ({ courtId, runId } = await createUsedCourt('Misspelt'));
    await moderator.decide('updateCourt', {
      courtId,
      name: 'Isar Courts',
      kind: 'park',
      city: 'Munich',
      ...MUNICH,
    });
  });

  test('is found by its new name', async () => {
    expect(getIds((await moderator.call('listCourts', { query: 'isar' })).courts)).toEqual([
      courtId,
    ]);
  });

  test('is found at its new position only', async () => {
    expect(getIds((await host.call('findCourts', MUNICH)).courts)).toEqual([courtId]);
    expect((await host.call('findCourts', { lat: 52.52, lng: 13.4 })).courts).toEqual([]);
  });

  test('takes its runs to the new tile and city', async () => {
    expect(await readDocument(`runs/${runId}`)).toMatchObject({
      tileId: MUNICH_TILE_ID,
      cityKey: 'munich',
    });
  });
});

describe('a merged court', () => {
  let courtId, runId, gameId, keptCourtId;
  beforeAll(async () => {
    keptCourtId = await addCourt(host, { name: 'Kept', ...MUNICH });
    await playConfirmedGame(host, opponent, { courtId: keptCourtId }, addHoursToNow(-48));
    ({ courtId, runId, gameId } = await createUsedCourt('Duplicate'));
    await moderator.decide('mergeCourt', { courtId, keptCourtId });
  });

  test('is no longer listed', async () => {
    const courtIds = getIds((await moderator.call('listCourts')).courts);
    expect(courtIds).toContain(keptCourtId);
    expect(courtIds).not.toContain(courtId);
  });

  test('passes its games and runs to the kept court', async () => {
    expect((await readGame(gameId)).courtId).toBe(keptCourtId);
    expect(await readDocument(`runs/${runId}`)).toMatchObject({
      courtId: keptCourtId,
      tileId: MUNICH_TILE_ID,
      status: 'open',
    });
  });

  test('leaves each player one visit, with the later time', async () => {
    const visit = { lastPlayedAt: (await readGame(gameId)).settledAt };
    expect(await readVisits(keptCourtId)).toMatchObject([visit, visit]);
    expect(await readVisits(courtId)).toEqual([]);
  });

  test('has its remaining references moved by a retry, which is not logged', async () => {
    await database.doc(`games/${gameId}`).update({ courtId });
    await moderator.decide('mergeCourt', { courtId, keptCourtId });
    expect((await readGame(gameId)).courtId).toBe(keptCourtId);
    expect(await readAuditEntries(courtId)).toHaveLength(1);
  });

  test('cannot be the kept court of another merge', async () => {
    const merge = moderator.decide('mergeCourt', { courtId: keptCourtId, keptCourtId: courtId });
    expect(await getRefusalReason(merge)).toBe('court_not_found');
  });
});

test('mergeCourt refuses to merge a court into itself', async () => {
  const courtId = await addCourt(host);
  expect(
    await getRefusalReason(moderator.decide('mergeCourt', { courtId, keptCourtId: courtId })),
  ).toBe('invalid_input');
});

describe('a removed court', () => {
  let courtId, runId, gameId;
  beforeAll(async () => {
    ({ courtId, runId, gameId } = await createUsedCourt('My Driveway'));
    await moderator.decide('removeCourt', { courtId });
  });

  test('has its upcoming runs cancelled with a notification', async () => {
    expect((await readDocument(`runs/${runId}`)).status).toBe('cancelled');
    expect(await readNotificationKinds(host)).toContain('run_cancelled');
  });

  test('is cleared from games and visits', async () => {
    expect(await readGame(gameId)).toMatchObject({ status: 'confirmed', courtId: null });
    expect(await readVisits(courtId)).toEqual([]);
  });

  test('keeps its name in the audit log', async () => {
    const { entries } = await moderator.call('listAuditLog');
    expect(entries[0]).toMatchObject({ action: 'court_removed', subjectName: 'My Driveway' });
  });
});
