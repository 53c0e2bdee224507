import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { createGroup, createPlayers } from '../support/actions';
import { database } from '../support/database';
import { isAllowed, setUpRules } from '../support/rules';

/** Who can get a document that names the owner in every field. Other collections admit nobody. */
const EXPECTED_READERS = {
  players: ['owner'],
  'players/${playerId}/badges': ['owner'],
  'players/${playerId}/headToHeads': ['owner'],
  'players/${playerId}/notifications': ['owner'],
  ratingHistories: ['owner'],
  preferences: ['owner'],
  'preferences/${playerId}/readMarks': ['owner'],
  games: ['owner'],
  'groups/${groupId}/messages': ['owner'],
  runHeadcounts: ['owner', 'stranger', 'moderator'],
  moderators: ['moderator'],
  reports: ['moderator'],
  signals: ['moderator'],
  holdReviews: ['moderator'],
};

/** Of those, the collections that cannot be listed without a filter. */
const UNLISTABLE_PATHS = [
  'players',
  'ratingHistories',
  'preferences',
  'preferences/${playerId}/readMarks',
  'games',
  'runHeadcounts',
  'moderators',
  'reports',
];

/** Collected from the server's source, so that a new collection is tested without being listed. */
function listCollectionPaths() {
  const sourcePaths = readdirSync('functions/src', { recursive: true }).filter((path) =>
    path.endsWith('.ts'),
  );
  const source = sourcePaths
    .map((path) => readFileSync(join('functions/src', path), 'utf8'))
    .join('\n');
  return [...source.matchAll(/getCollection<[^(]*>\(\s*['`]([^'`]+)['`]/g)].map(
    (match) => match[1],
  );
}

const connectAs = setUpRules();
const callers = { signedOut: null };
let groupId;

beforeAll(async () => {
  [callers.owner, callers.stranger, callers.moderator] = await createPlayers(3);
  await database.doc(`moderators/${callers.moderator.id}`).set({ grantedAt: new Date() });
  groupId = await createGroup(callers.owner, [], { visibility: 'invite' });
});

async function listAllowedCallers(sendRequest) {
  const outcomes = await Promise.all(
    Object.values(callers).map((caller) => isAllowed(sendRequest(connectAs(caller)))),
  );
  return Object.keys(callers).filter((_, index) => outcomes[index]);
}

test('the source scan finds both readable and server-only collections', () => {
  expect(listCollectionPaths()).toEqual(
    expect.arrayContaining([
      ...Object.keys(EXPECTED_READERS),
      'ledger',
      'moderators',
      'skills',
      'blockLists',
    ]),
  );
});

test.each(['notifications', 'crashReports', 'rateCounters', 'mailOutbox', 'groupInvites'])(
  '%s has a TTL policy',
  (collectionGroup) => {
    const { fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
    expect(fieldOverrides).toContainEqual({
      collectionGroup,
      fieldPath: 'expiresAt',
      ttl: true,
      indexes: [],
    });
  },
);

describe.each(listCollectionPaths())('%s', (pathTemplate) => {
  let collectionPath, documentPath, fields;

  beforeAll(async () => {
    const { id } = pathTemplate === 'moderators' ? callers.moderator : callers.owner;
    collectionPath = pathTemplate.replace('${groupId}', groupId).replace(/\$\{\w+\}/, id);
    documentPath = `${collectionPath}/${id}`;
    fields = {
      playerId: id,
      playerIds: [id],
      reporterId: id,
      authorId: id,
      targetPlayerId: id,
      hostId: id,
      groupId: null,
      role: 'admin',
    };
    await database.doc(documentPath).set(fields, { merge: true });
  });

  test('admits only its expected readers', async () => {
    expect(await listAllowedCallers((client) => client.doc(documentPath).get())).toEqual(
      EXPECTED_READERS[pathTemplate] ?? [],
    );
  });

  test('can be listed only where that is expected', async () => {
    const expected = UNLISTABLE_PATHS.includes(pathTemplate)
      ? []
      : (EXPECTED_READERS[pathTemplate] ?? []);
    expect(await listAllowedCallers((client) => client.collection(collectionPath).get())).toEqual(
      expected,
    );
  });

  test('refuses to create, update or delete for anyone', async () => {
    expect(
      await listAllowedCallers((client) => client.collection(collectionPath).add(fields)),
    ).toEqual([]);
    expect(await listAllowedCallers((client) => client.doc(documentPath).update(fields))).toEqual(
      [],
    );
    expect(await listAllowedCallers((client) => client.doc(documentPath).delete())).toEqual([]);
  });
});
