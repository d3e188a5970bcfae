import { compact, uniq } from 'es-toolkit/array';
import type { RouteDoc } from '@/domain/documents';
import { collection, database, readAll } from '../core/database';

/** Those of the routes that exist and are wanted, by id. */
export async function readRoutes(routeIds: readonly string[], isWanted: (route: RouteDoc) => boolean) {
  const refs = uniq(routeIds).map((id) => collection('routes').doc(id));
  const routes = refs.length > 0 ? compact(await readAll(database(), ...refs)) : [];
  return new Map(routes.filter(isWanted).map((route) => [route.id, route]));
}
