import { AsyncLocalStorage } from 'node:async_hooks';
import { Firestore, Query, Transaction } from 'firebase-admin/firestore';

import { database } from './database';

// firebase-admin does not export this class.
const AggregateQuery = database.collection('players').count().constructor;
const INDEX_ENTRIES_PER_READ = 1000;
const activeCounter = new AsyncLocalStorage();

/** Follows Firestore's billing: an empty query costs one read, and a count one per 1,000 entries. */
function getBilledReads(result) {
  if (Array.isArray(result)) return result.length;
  return Math.max(1, result.size ?? Math.ceil(result.data().count / INDEX_ENTRIES_PER_READ));
}

// DocumentReference.get() delegates to Firestore.getAll().
for (const [{ prototype }, methodName] of [
  [Firestore, 'getAll'],
  [Transaction, 'getAll'],
  [Transaction, 'get'],
  [Query, 'get'],
  [AggregateQuery, 'get'],
]) {
  const originalMethod = prototype[methodName];
  prototype[methodName] = async function (...methodArguments) {
    const counter = activeCounter.getStore();
    const result = await originalMethod.apply(this, methodArguments);
    if (counter) counter.readCount += getBilledReads(result);
    return result;
  };
}

/** Runs `task` and returns its result with the number of documents that it read. */
export async function countReads(task) {
  const counter = { readCount: 0 };
  const result = await activeCounter.run(counter, task);
  return { result, readCount: counter.readCount };
}
