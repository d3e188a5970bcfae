import { chunk, compact, groupBy } from 'es-toolkit/array';
import { FieldValue } from 'firebase-admin/firestore';
import { type Ascent, isSend, openProject } from '@/domain/ascents';
import type { RouteDoc } from '@/domain/documents';
import { isPublic } from '@/domain/routes';
import { ASCENT_STYLES } from '@/domain/xp';
import { collection, database, readAll } from '../core/database';
import { hasStaleStars, publishStars } from './stars';

const RATINGS = [1, 2, 3, 4, 5];
const PROJECTS_AND_SENDS = ASCENT_STYLES.filter((style) => style === 'project' || isSend(style));

/** Two reads, however often the climber has been on the route. */
async function standingOn(userId: string, routeId: string) {
  const newest = collection('ascents')
    .where('userId', '==', userId)
    .where('routeId', '==', routeId)
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(1);
  const [rated, tried] = await Promise.all([
    newest.where('rating', 'in', RATINGS).get(),
    newest.where('style', 'in', PROJECTS_AND_SENDS).get(),
  ]);
  return { rating: rated.docs[0]?.data().rating, project: openProject(tried.docs.map((doc) => doc.data())) };
}

/** Records the climber's rating and open project. Gives the route back when its stars have to follow. */
async function recordStanding(userId: string, routeId: string): Promise<RouteDoc | undefined> {
  const routeRef = collection('routes').doc(routeId);
  const ratingRef = collection('routes/*/ratings', routeId).doc(userId);
  const projectingRef = collection('routes/*/projecting', routeId).doc(userId);

  return database().runTransaction(async (transaction) => {
    // Holding the user keeps their logbook still. The route is not held, so that raters don't queue for it.
    const [[user, rated, projecting], [route]] = await Promise.all([
      readAll(transaction, collection('users').doc(userId), ratingRef, projectingRef),
      readAll(database(), routeRef),
    ]);
    if (route && !isPublic(route)) return undefined;
    const standing = route && user && !user.deleting ? await standingOn(userId, routeId) : undefined;

    const date = standing?.project?.date;
    if (date && date !== projecting?.date) transaction.set(projectingRef, { userId, date });
    if (!date && projecting) transaction.delete(projectingRef);

    const [before, rating] = [rated?.rating ?? 0, standing?.rating ?? 0];
    if (rating === before) return route && hasStaleStars(route) ? route : undefined;
    if (rating) transaction.set(ratingRef, { userId, rating });
    else transaction.delete(ratingRef);
    if (route) {
      transaction.update(routeRef, {
        ratingSum: FieldValue.increment(rating - before),
        ratingCount: FieldValue.increment(Math.sign(rating) - Math.sign(before)),
      });
    }
    return route;
  });
}

/**
 * Brings the ratings, stars and projecting of routes in line with one climber's ascents as they now stand.
 * Running it twice, or late, does no harm.
 */
export async function refreshRouteStats(userId: string, ...routeIds: string[]): Promise<void> {
  const rerated: RouteDoc[] = [];
  for (const some of chunk(routeIds, 25)) {
    rerated.push(...compact(await Promise.all(some.map((routeId) => recordStanding(userId, routeId)))));
  }
  for (const [cragId, routes] of Object.entries(groupBy(rerated, (route) => route.cragId))) {
    await publishStars(
      cragId,
      routes.map(({ id }) => id),
    );
  }
}

/** Most logs are unrated and no project. All that those can do to a route is end one, which one read tells. */
export async function countNewAscent(userId: string, { routeId, rating, style }: Ascent): Promise<void> {
  const isPlain = rating === null && style !== 'project';
  if (isPlain && !(await collection('routes/*/projecting', routeId).doc(userId).get()).exists) return;
  await refreshRouteStats(userId, routeId);
}
