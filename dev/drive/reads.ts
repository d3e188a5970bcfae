import { sumBy } from 'es-toolkit/math';
import { Firestore, Query, QuerySnapshot, Transaction } from 'firebase-admin/firestore';
import type { CallableFunction, CallableRequest } from 'firebase-functions/https';
import { collection } from '../../functions/src/core/database';

/** The SDK's public ways of reading. A document's own `get` goes through `Firestore.getAll`. */
const readers = (): [prototype: object, method: string][] => [
  [Firestore.prototype, 'getAll'],
  [Query.prototype, 'get'],
  [Object.getPrototypeOf(collection('users').count()), 'get'],
  [Transaction.prototype, 'get'],
  [Transaction.prototype, 'getAll'],
];

/** As Firestore bills them: a missing document and an empty query each cost one. */
const readsIn = (answer: unknown) =>
  sumBy([answer].flat(), (snapshot) => (snapshot instanceof QuerySnapshot ? Math.max(snapshot.size, 1) : 1));

/** The number of documents that this process reads while `work` runs. Streamed queries are not counted. */
export async function countReads(work: () => Promise<unknown>): Promise<number> {
  let reads = 0;
  const restorers = readers().map(([prototype, method]) => {
    const read = Reflect.get(prototype, method);
    Reflect.set(prototype, method, async function (this: unknown, ...args: unknown[]) {
      const answer = await read.apply(this, args);
      reads += readsIn(answer);
      return answer;
    });
    return () => Reflect.set(prototype, method, read);
  });
  try {
    await work();
  } finally {
    for (const restore of restorers) restore();
  }
  return reads;
}

/** Runs a callable in this process as a signed-in user, where its reads can be counted. */
export const runAs = <Result>(userId: string, callable: CallableFunction<unknown, Result>, data: unknown) =>
  callable.run({ auth: { uid: userId }, data } as CallableRequest);
