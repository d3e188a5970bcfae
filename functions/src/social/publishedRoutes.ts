import { uniq } from 'es-toolkit/array';
import type { RouteDoc } from '@/domain/documents';
import { collection, database } from '../core/database';

/** Those of the routes that everyone may see, by id. */
export async function publishedRoutes(routeIds: readonly string[]): Promise<Map<string, RouteDoc>> {
  if (routeIds.length === 0) return new Map();
  const refs = uniq(routeIds).map((id) => collection('routes').doc(id));
  const docs = await database().runTransaction((snapshot) => snapshot.getAll(...refs), { readOnly: true });
  const routes = docs.flatMap((doc) => doc.data() ?? []).filter(({ status }) => status === 'published');
  return new Map(routes.map((route) => [route.id, route]));
}
