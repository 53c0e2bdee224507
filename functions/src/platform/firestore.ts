import { convertTimestamps } from '@jabstep/shared';
import { initializeApp } from 'firebase-admin/app';
import {
  getFirestore,
  type CollectionReference,
  type DocumentReference,
  type FirestoreDataConverter,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

const SCAN_PAGE_SIZE = 200;

/** Firestore's limit for `in` and `array-contains-any`. */
export const MAX_IN_VALUES = 30;

export const firebaseApp = initializeApp();
export const database = getFirestore(firebaseApp);

export interface Identified {
  id: string;
}

function createConverter<Data extends Identified>(): FirestoreDataConverter<Data> {
  return {
    toFirestore: (data) => data,
    fromFirestore: (snapshot) => ({
      ...(convertTimestamps(snapshot.data()) as Data),
      id: snapshot.id,
    }),
  };
}

export function getCollection<Data extends Identified>(path: string): CollectionReference<Data> {
  return database.collection(path).withConverter(createConverter<Data>());
}

export function getCollectionGroup<Data extends Identified>(name: string): Query<Data> {
  return database.collectionGroup(name).withConverter(createConverter<Data>());
}

export async function readDocument<Data>(
  reference: DocumentReference<Data>,
): Promise<Data | undefined> {
  return (await reference.get()).data();
}

export async function readQuery<Data>(query: Query<Data>): Promise<Data[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

export async function countQueryResults<Data>(query: Query<Data>): Promise<number> {
  return (await query.count().get()).data().count;
}

/** Reads each distinct id once. Missing documents and `null` ids are absent from the result. */
export async function readDocumentsById<Data extends Identified>(
  collection: CollectionReference<Data>,
  ids: (string | null)[],
): Promise<Map<string, Data>> {
  const references = [...new Set(ids)].flatMap((id) => (id ? [collection.doc(id)] : []));
  if (references.length === 0) return new Map();
  const snapshots = await database.getAll(...references);
  return new Map(
    snapshots
      .filter((snapshot) => snapshot.exists)
      .map((snapshot) => [snapshot.id, snapshot.data() as Data]),
  );
}

/** Yields every result of `query` in pages. For jobs only: a screen's query must be bounded. */
export async function* scanQuery<Data>(
  query: Query<Data>,
): AsyncGenerator<QueryDocumentSnapshot<Data>[]> {
  let page = await query.limit(SCAN_PAGE_SIZE).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < SCAN_PAGE_SIZE) return;
    page = await query.startAfter(page.docs.at(-1)).limit(SCAN_PAGE_SIZE).get();
  }
}

export async function deleteQueryResults<Data>(query: Query<Data>): Promise<void> {
  for await (const snapshots of scanQuery(query)) {
    const batch = database.batch();
    for (const snapshot of snapshots) batch.delete(snapshot.ref);
    await batch.commit();
  }
}

export async function updateQueryResults<Data>(
  query: Query<Data>,
  changes: Partial<Data>,
): Promise<void> {
  for await (const snapshots of scanQuery(query)) {
    const batch = database.batch();
    for (const snapshot of snapshots) batch.update(snapshot.ref, changes);
    await batch.commit();
  }
}
