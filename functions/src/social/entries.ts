import { isEqual } from 'es-toolkit/predicate';
import { progressOf, sentRouteIds } from '@/domain/challenges';
import { docIds } from '@/domain/documents';
import { collection } from '../core/database';
import { ascentsOnRoutes, withSteadyLogbook } from './logbook';

/** Works out an entrant's progress afresh from their ascents: on one route, or on all the targets. */
export const recountEntry = (challengeId: string, userId: string, onlyRouteId?: string) =>
  withSteadyLogbook(userId, async (transaction) => {
    const [challengeDoc, entryDoc] = await Promise.all([
      transaction.get(collection('challenges').doc(challengeId)),
      transaction.get(collection('entries').doc(docIds.entry(challengeId, userId))),
    ]);
    const [challenge, entry] = [challengeDoc.data(), entryDoc.data()];
    if (!challenge || !entry) return;

    const ascents = await ascentsOnRoutes(userId, onlyRouteId ? [onlyRouteId] : challenge.routeIds);
    const untouched = onlyRouteId ? entry.completedRouteIds.filter((id) => id !== onlyRouteId) : [];
    const progress = progressOf(challenge, [...untouched, ...sentRouteIds(challenge, ascents)]);
    if (!isEqual(progress.completedRouteIds, entry.completedRouteIds))
      transaction.update(entryDoc.ref, progress);
  });

/** Recounts the route in each challenge that the climber has entered and that targets it. */
export async function recountRoute(userId: string, routeId: string): Promise<void> {
  const entries = await collection('entries').where('userId', '==', userId).get();
  await Promise.all(
    entries.docs.map(async (entry) => {
      const challenge = (await collection('challenges').doc(entry.data().challengeId).get()).data();
      if (challenge?.routeIds.includes(routeId)) await recountEntry(challenge.id, userId, routeId);
    }),
  );
}
