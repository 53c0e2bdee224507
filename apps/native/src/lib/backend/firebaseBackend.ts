import {
  convertTimestamps,
  serializeDates,
  type ActionInput,
  type ActionName,
  type ActionResult,
  type Serialized,
} from '@jabstep/shared';
import type { Auth } from 'firebase/auth';
import {
  collection,
  doc,
  documentId,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  setDoc,
  startAfter,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import { httpsCallable, type Functions } from 'firebase/functions';
import { createFirebaseAuthClient } from './firebaseAuthClient';
import type { Backend, Observer, QuerySpec } from './types';

const ACTION_TIMEOUT_MS = 20_000;

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

function parseDocument<Data>(snapshot: DocumentSnapshot): Serialized<Data> {
  return serializeDates(convertTimestamps({ ...snapshot.data(), id: snapshot.id }) as Data);
}

function buildQuery(firestore: Firestore, spec: QuerySpec): Query {
  return query(
    collection(firestore, spec.path),
    ...(spec.where ?? []).map((filter) => where(...filter)),
    orderBy(spec.orderBy, 'desc'),
    orderBy(documentId(), 'desc'),
    ...(spec.startAfter ? [startAfter(new Date(spec.startAfter.time), spec.startAfter.id)] : []),
    limit(spec.limit),
  );
}

/** Offline, Firestore emits empty snapshots from its cache. They must not replace stored data. */
function adaptObserver<Snapshot extends DocumentSnapshot | QuerySnapshot, Data>(
  observer: Observer<Data>,
  parse: (snapshot: Snapshot) => Data,
) {
  return {
    next: (snapshot: Snapshot) =>
      snapshot.metadata.fromCache ? observer.onStale() : observer.onData(parse(snapshot)),
    error: (error: unknown) => observer.onError(error),
  };
}

export function createFirebaseBackend({ auth, firestore, functions }: FirebaseClients): Backend {
  const callApi = httpsCallable(functions, 'api', { timeout: ACTION_TIMEOUT_MS });
  const listenOptions = { includeMetadataChanges: true };

  return {
    auth: createFirebaseAuthClient(auth),

    async callAction<Name extends ActionName>(action: Name, input: ActionInput<Name>) {
      // If a token refresh fails, the SDK calls without a token, which would look like a sign-out.
      await auth.authStateReady();
      const caller = auth.currentUser;
      await caller?.getIdToken();
      // A slow refresh can outlast a sign-out, and the call must not go out as the next account.
      if (auth.currentUser?.uid !== caller?.uid)
        throw new Error(`The account changed before action=${action} was sent`);
      // Serializing drops `undefined` fields, which the SDK would send as `null`.
      const { data } = await callApi({ action, input: serializeDates<unknown>(input) });
      return data as ActionResult<Name>;
    },

    watchDocument<Data>(path: string, observer: Observer<Serialized<Data> | null>) {
      const parse = (snapshot: DocumentSnapshot) =>
        snapshot.exists() ? parseDocument<Data>(snapshot) : null;
      return onSnapshot(doc(firestore, path), listenOptions, adaptObserver(observer, parse));
    },

    watchQuery<Data>(spec: QuerySpec, observer: Observer<Serialized<Data>[]>) {
      const parse = (snapshot: QuerySnapshot) => snapshot.docs.map(parseDocument<Data>);
      return onSnapshot(buildQuery(firestore, spec), listenOptions, adaptObserver(observer, parse));
    },

    async readQuery<Data>(spec: QuerySpec) {
      return (await getDocsFromServer(buildQuery(firestore, spec))).docs.map(parseDocument<Data>);
    },

    writeDocument: (path, fields) => setDoc(doc(firestore, path), fields),
  };
}
