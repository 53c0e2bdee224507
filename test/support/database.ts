import { getLocalUrl } from '../../dev/environment';
import { convertTimestamps } from '@jabstep/shared';
import { database } from '../../functions/src/platform/firestore';

export { database };

export async function clearDatabase() {
  await fetch(
    `${getLocalUrl('firestore')}/emulator/v1/projects/${process.env.GCLOUD_PROJECT}/databases/(default)/documents`,
    { method: 'DELETE' },
  );
}

export async function readDocument(path) {
  return convertTimestamps((await database.doc(path).get()).data());
}

export async function readCollection(path) {
  return (await database.collection(path).get()).docs.map((snapshot) =>
    convertTimestamps(snapshot.data()),
  );
}

export function readPlayer(actor) {
  return readDocument(`players/${actor.id}`);
}

export function readGame(gameId) {
  return readDocument(`games/${gameId}`);
}

/** Writes fields directly, for states that would take many actions to reach. */
export function overwritePlayer(actor, fields) {
  return database.doc(`players/${actor.id}`).update(fields);
}

export async function readNotificationKinds(actor) {
  return (await readCollection(`players/${actor.id}/notifications`)).map(({ kind }) => kind);
}

/** Returns every document at any depth, keyed by path. */
export async function dumpDatabase(parent = database) {
  const documentsByPath = {};
  for (const collection of await parent.listCollections()) {
    const references = await collection.listDocuments();
    await Promise.all(
      references.map(async (reference) => {
        const data = await readDocument(reference.path);
        Object.assign(
          documentsByPath,
          data && { [reference.path]: data },
          await dumpDatabase(reference),
        );
      }),
    );
  }
  return documentsByPath;
}
