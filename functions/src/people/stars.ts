import type { RouteDoc } from '@/domain/documents';
import { routesOf, unpackGuide } from '@/domain/guide';
import { averageStars } from '@/domain/routes';
import { packedCopiesOf, writePackedCopies } from '../catalogue/guides';
import { collection, database } from '../core/database';
import { optimistically } from '../core/optimistically';

const starsDue = (route: RouteDoc) => averageStars(route.ratingSum, route.ratingCount);

/** A route's stars and its guide's are written together, so this tells whether either is behind. */
export const hasStaleStars = (route: RouteDoc) => route.stars !== starsDue(route);

/** Writes only if neither the routes nor the guide have changed since they were read. */
async function writeStars(cragId: string, routeIds: string[]) {
  const routeDocs = await Promise.all(routeIds.map((id) => collection('routes').doc(id).get()));
  const stale = routeDocs.flatMap((doc) => {
    const route = doc.data();
    return route && hasStaleStars(route) ? [{ doc, stars: starsDue(route) }] : [];
  });
  if (stale.length === 0) return;

  const guideDoc = await collection('guides').doc(cragId).get();
  const stored = guideDoc.data();
  if (!stored) return;
  const guide = unpackGuide(stored.packed);
  const batch = database().batch();
  for (const { doc, stars } of stale) {
    batch.update(doc.ref, { stars }, { lastUpdateTime: doc.updateTime });
    const listed = routesOf(guide).find(({ id }) => id === doc.id);
    if (listed) listed.stars = stars;
  }
  // Only an update can carry a precondition.
  batch.update(guideDoc.ref, { version: stored.version }, { lastUpdateTime: guideDoc.updateTime });
  writePackedCopies(batch, [packedCopiesOf(guide)]);
  await batch.commit();
}

/**
 * Turns the ratings of some of a crag's routes into stars, on the routes and in the guide. A rater who is
 * overtaken looks again, and often finds the work done.
 */
export const publishStars = (cragId: string, routeIds: string[]) =>
  optimistically(() => writeStars(cragId, routeIds));
