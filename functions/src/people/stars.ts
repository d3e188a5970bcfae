import { compact } from 'es-toolkit/array';
import type { RouteDoc } from '@/domain/documents';
import { routesOf } from '@/domain/guide';
import { averageStars } from '@/domain/routes';
import { openGuide } from '../catalogue/guides';
import { collection, database, readAll, type Reader } from '../core/database';

const starsDue = (route: RouteDoc) => averageStars(route.ratingSum, route.ratingCount);

/** A route's stars and its guide's are written together, so this tells whether either is behind. */
export const hasStaleStars = (route: RouteDoc) => route.stars !== starsDue(route);

/** Turns the ratings of some of a crag's routes into stars, on the routes and in the guide. */
export async function publishStars(cragId: string, routeIds: string[]): Promise<void> {
  const refs = routeIds.map((id) => collection('routes').doc(id));
  const staleRoutes = async (reader: Reader) => compact(await readAll(reader, ...refs)).filter(hasStaleStars);

  // Most ratings of a popular route leave its average where it was, and need not wait for the guide.
  if ((await staleRoutes(database())).length === 0) return;

  await database().runTransaction(async (transaction) => {
    const { guide, save } = await openGuide(transaction, cragId);
    for (const route of await staleRoutes(transaction)) {
      const stars = starsDue(route);
      transaction.update(collection('routes').doc(route.id), { stars });
      const listed = routesOf(guide).find(({ id }) => id === route.id);
      if (listed) listed.stars = stars;
    }
    save();
  });
}
