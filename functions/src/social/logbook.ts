import { chunk } from 'es-toolkit/array';
import type { Transaction } from 'firebase-admin/firestore';
import type { AscentDoc } from '@/domain/documents';
import { LIMITS } from '@/domain/limits';
import { collection, database } from '../core/database';

/**
 * Runs `derive` in a transaction during which the climber's ascents cannot change, unless the account is
 * being deleted. Every change to a logbook writes its user document, so holding that one is enough, and
 * `derive` can use plain queries, which lock no ranges.
 */
export const withSteadyLogbook = (userId: string, derive: (transaction: Transaction) => Promise<void>) =>
  database().runTransaction(async (transaction) => {
    const user = (await transaction.get(collection('users').doc(userId))).data();
    if (user && !user.deleting) await derive(transaction);
  });

export async function ascentsOnRoutes(userId: string, routeIds: readonly string[]): Promise<AscentDoc[]> {
  const pages = await Promise.all(
    chunk(routeIds, LIMITS.idsPerQuery).map((ids) =>
      collection('ascents').where('userId', '==', userId).where('routeId', 'in', ids).get(),
    ),
  );
  return pages.flatMap(({ docs }) => docs.map((doc) => doc.data()));
}
