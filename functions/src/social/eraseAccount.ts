import { compact, uniq } from 'es-toolkit/array';
import { isPublic } from '@/domain/routes';
import { accounts, collection, database } from '../core/database';
import { refreshRouteStats } from '../people/routeStats';
import { leaveChallenges, leaveTeams } from './succession';
import { deleteMatches, sweep } from './sweep';

/** From here on the account can do nothing, and its user document is only the mark of unfinished work. */
const markForDeletion = (userId: string) =>
  database().runTransaction(async (transaction) => {
    const { exists, ref } = await transaction.get(collection('users').doc(userId));
    if (exists) transaction.update(ref, { deleting: true, email: '' });
  });

async function withdrawFromRoutes(userId: string) {
  const [ratings, projecting] = await Promise.all([
    database().collectionGroup('ratings').where('userId', '==', userId).get(),
    database().collectionGroup('projecting').where('userId', '==', userId).get(),
  ]);
  const routeIds = [...ratings.docs, ...projecting.docs].map(({ ref }) => ref.parent.parent?.id);
  await refreshRouteStats(userId, ...uniq(compact(routeIds)));

  // The precondition spares a route that a steward approves at this very moment.
  await sweep(collection('routes').where('createdBy', '==', userId), (batch, route) =>
    isPublic(route.data())
      ? batch.update(route.ref, { createdBy: null })
      : batch.delete(route.ref, { lastUpdateTime: route.updateTime }),
  );
}

/**
 * Removes an account and every trace of it, and gives the keys of its feedback screenshots. Each step finds
 * its own work, so after an interruption it is enough to call this again.
 */
export async function eraseAccount(userId: string): Promise<{ photoKeys: string[] }> {
  await markForDeletion(userId);
  await Promise.all(
    [
      database().collectionGroup('feed').where('userId', '==', userId),
      database().collectionGroup('projects').where('userId', '==', userId),
      collection('ascents').where('userId', '==', userId),
      collection('saves').where('userId', '==', userId),
      collection('reports').where('userId', '==', userId),
      collection('users/*/pushTokens', userId),
      collection('users/*/deletedAscents', userId),
    ].map(deleteMatches),
  );
  await leaveTeams(userId);
  await Promise.all([leaveChallenges(userId), withdrawFromRoutes(userId)]);

  // Alerts can arrive until the teams and routes are gone. Feedback waits so that a retry still has its keys.
  const feedback = collection('feedback').where('userId', '==', userId);
  const photoKeys = compact((await feedback.get()).docs.map((doc) => doc.data().screenshotKey));
  await Promise.all([
    deleteMatches(database().collectionGroup('alerts').where('actorId', '==', userId)),
    deleteMatches(collection('users/*/alerts', userId)),
    deleteMatches(feedback),
    collection('characters').doc(userId).delete(),
  ]);

  await accounts()
    .deleteUser(userId)
    .catch((error: { code?: string }) => {
      if (error.code !== 'auth/user-not-found') throw error;
    });
  await collection('users').doc(userId).delete();
  return { photoKeys };
}
