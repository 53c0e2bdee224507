import type {
  DocumentReference,
  Transaction as FirestoreTransaction,
  Query,
} from 'firebase-admin/firestore';
import { database, scanQuery, type Identified } from './firestore';

/**
 * A Firestore transaction whose writes are deferred until its callback returns. Firestore forbids
 * reads after writes; deferring lets several domains each read and write in one transaction.
 *
 * `get` reflects earlier writes. `query` selects documents by their state before the transaction
 * and then applies earlier writes to them.
 */
export class Transaction {
  private readonly documentsByPath = new Map<string, unknown>();
  /** At most one write per document. `changes` is `null` if the document was set or deleted. */
  private readonly writesByPath = new Map<string, { changes: object | null }>();

  constructor(private readonly firestoreTransaction: FirestoreTransaction) {}

  /** Reads `references` in one round trip, so that later `get` calls for them need none. */
  async prefetch(references: DocumentReference[]): Promise<void> {
    const unreadReferences = references.filter(({ path }) => !this.documentsByPath.has(path));
    if (unreadReferences.length === 0) return;
    for (const snapshot of await this.firestoreTransaction.getAll(...unreadReferences)) {
      this.cacheIfAbsent(snapshot.ref.path, snapshot.data());
    }
  }

  async get<Data extends Identified>(
    reference: DocumentReference<Data>,
  ): Promise<Data | undefined> {
    await this.prefetch([reference]);
    return this.documentsByPath.get(reference.path) as Data | undefined;
  }

  async getExisting<Data extends Identified>(reference: DocumentReference<Data>): Promise<Data> {
    const data = await this.get(reference);
    if (!data) throw new Error(`Expected document ${reference.path} to exist`);
    return data;
  }

  async query<Data extends Identified>(query: Query<Data>): Promise<Data[]> {
    const { docs } = await this.firestoreTransaction.get(query);
    for (const snapshot of docs) this.cacheIfAbsent(snapshot.ref.path, snapshot.data());
    return docs.flatMap(
      ({ ref }) => (this.documentsByPath.get(ref.path) as Data | undefined) ?? [],
    );
  }

  set<Data extends Identified>(
    reference: DocumentReference<Data>,
    fields: NoInfer<Omit<Data, 'id'>>,
  ): void {
    const data = { ...fields, id: reference.id } as Data;
    this.documentsByPath.set(reference.path, data);
    this.writesByPath.set(reference.path, { changes: null });
  }

  /** Replaces top-level fields of a document that this transaction has read or set. */
  update<Data extends Identified>(
    reference: DocumentReference<Data>,
    changes: NoInfer<Partial<Data>>,
  ): void {
    const data = this.documentsByPath.get(reference.path);
    if (!data) throw new Error(`Document ${reference.path} must exist and be read before update()`);
    this.documentsByPath.set(reference.path, { ...data, ...changes });
    const write = this.writesByPath.get(reference.path) ?? { changes: {} };
    this.writesByPath.set(reference.path, {
      changes: write.changes && { ...write.changes, ...changes },
    });
  }

  delete(reference: DocumentReference): void {
    this.documentsByPath.set(reference.path, undefined);
    this.writesByPath.set(reference.path, { changes: null });
  }

  flushWrites(): void {
    for (const [path, { changes }] of this.writesByPath) {
      const reference = database.doc(path);
      const data = this.documentsByPath.get(path);
      if (changes) this.firestoreTransaction.update(reference, changes);
      else if (data) this.firestoreTransaction.set(reference, data);
      else this.firestoreTransaction.delete(reference);
    }
  }

  private cacheIfAbsent(path: string, data: unknown): void {
    if (!this.documentsByPath.has(path)) this.documentsByPath.set(path, data);
  }
}

export function runTransaction<Result>(
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (firestoreTransaction) => {
    const transaction = new Transaction(firestoreTransaction);
    const result = await callback(transaction);
    transaction.flushWrites();
    return result;
  });
}

/** Calls `update` with the current state of each result of `query`, in one transaction a page. */
export async function updateEachResult<Data extends Identified>(
  query: Query<Data>,
  update: (transaction: Transaction, data: Data) => Promise<void> | void,
  listPrefetchedReferences: (data: Data) => DocumentReference[] = () => [],
): Promise<void> {
  for await (const snapshots of scanQuery(query)) {
    const references = snapshots.map(({ ref }) => ref);
    await runTransaction(async (transaction) => {
      await transaction.prefetch([
        ...references,
        ...snapshots.flatMap((snapshot) => listPrefetchedReferences(snapshot.data())),
      ]);
      for (const reference of references) {
        const data = await transaction.get(reference);
        if (data) await update(transaction, data);
      }
    });
  }
}
