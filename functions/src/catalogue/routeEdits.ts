import { remove } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { type EditOf, expectRoom, routeFieldsOf } from '@/domain/crags';
import type { RouteDoc } from '@/domain/documents';
import { type Guide, routesOf } from '@/domain/guide';
import { Refusal } from '@/domain/refusal';
import type { RouteFacts, RouteInput } from '@/domain/routes';
import { nameSearchFields } from '@/domain/search';
import { collection } from '../core/database';
import { type Editing, placeAmong, sectorIn } from './editing';
import { askForReview } from './reviews';
import { newRouteDoc } from './sources';

const routeRef = (routeId: string) => collection('routes').doc(routeId);

const takeOutOfGuide = (guide: Guide, route: RouteFacts) =>
  remove(sectorIn(guide, route.sectorId).routes, ({ id }) => id === route.id);

export async function addRoute(
  editing: Editing,
  { routeId, sectorId, route: input }: EditOf<'addRoute'>,
  userId: string,
) {
  const { transaction, guide } = editing;
  const existing = (await transaction.get(routeRef(routeId))).data();
  if (existing?.cragId === guide.crag.id && existing.createdBy === userId) return;
  if (existing) throw new Refusal('This route has already been added.');
  expectRoom('routes', routesOf(guide).length);

  const sector = sectorIn(guide, sectorId);
  const route = { ...routeFieldsOf(input), id: routeId, cragId: guide.crag.id, sectorId, stars: null };
  if (guide.crag.stewardIds.includes(userId)) {
    const order = await placeAmong(transaction, collection('routes'), sector.routes, route);
    transaction.create(routeRef(routeId), newRouteDoc(route, order, userId));
  } else {
    transaction.create(routeRef(routeId), { ...newRouteDoc(route, 0, userId), status: 'pending' });
    askForReview(editing, route, userId);
  }
}

/** The grade is read again with the type, since either may have changed without the other. */
export function changeRoute(
  { transaction, guide }: Editing,
  route: RouteFacts,
  changes: Partial<RouteInput>,
): RouteFacts {
  const fields = routeFieldsOf({
    ...pick(route, ['name', 'type', 'lengthM', 'pitches', 'bolts']),
    grade: route.gradeLabel,
    description: route.description ?? '',
    ...changes,
  });
  const listed = routesOf(guide).find(({ id }) => id === route.id);
  if (listed) Object.assign(listed, fields);
  transaction.update(routeRef(route.id), { ...fields, ...nameSearchFields(fields.name) });
  return { ...route, ...fields };
}

export function updateRoute(editing: Editing, route: RouteDoc, changes: Partial<RouteInput>, userId: string) {
  const changed = changeRoute(editing, route, changes);
  if (route.status !== 'rejected' || route.createdBy !== userId) return;
  editing.transaction.update(routeRef(route.id), { status: 'pending', rejectionReason: null });
  askForReview(editing, changed, userId);
}

export async function moveRoute(
  { transaction, guide }: Editing,
  route: RouteDoc,
  { sectorId, beforeId }: EditOf<'moveRoute'>,
) {
  const { routes } = sectorIn(guide, sectorId);
  if (route.status === 'published') {
    takeOutOfGuide(guide, route);
    const order = await placeAmong(transaction, collection('routes'), routes, route, beforeId);
    transaction.update(routeRef(route.id), { sectorId, order });
  } else {
    transaction.update(routeRef(route.id), { sectorId });
  }
}

const hasAscents = async (routeId: string) =>
  !(await collection('ascents').where('routeId', '==', routeId).limit(1).get()).empty;

/**
 * A published route is archived even without ascents, since a phone with no signal may yet log it. A
 * submission is archived only for its author's logbook, and its reason marks it as never having been public.
 */
export async function removeRoute({ transaction, guide }: Editing, route: RouteDoc) {
  if (route.status === 'published') {
    takeOutOfGuide(guide, route);
    transaction.update(routeRef(route.id), { status: 'archived' });
  } else if (await hasAscents(route.id)) {
    transaction.update(routeRef(route.id), {
      status: 'archived',
      rejectionReason: 'Removed before approval.',
    });
  } else {
    transaction.delete(routeRef(route.id));
  }
}
