import { compact, uniq } from 'es-toolkit/array';
import type { RouteDoc } from '@/domain/documents';
import { collection, database, readAll } from '../core/database';

/** Those of the routes that everyone may see, by id. */
export async function publishedRoutes(routeIds: readonly string[]): Promise<Map<string, RouteDoc>> {
  if (routeIds.length === 0) return new Map();
  const routes = await readAll(database(), ...uniq(routeIds).map((id) => collection('routes').doc(id)));
  const published = compact(routes).filter(({ status }) => status === 'published');
  return new Map(published.map((route) => [route.id, route]));
}
