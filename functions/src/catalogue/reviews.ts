/** A submitted route's way into the guide. */
import { expectRoom } from '@/domain/crags';
import type { AlertDoc, RouteDoc } from '@/domain/documents';
import { routesOf } from '@/domain/guide';
import { Refusal } from '@/domain/refusal';
import { type RouteFacts, stampOf } from '@/domain/routes';
import { collection } from '../core/database';
import { sendAlerts } from '../social/alerts';
import { type Editing, homeSector, placeAmong } from './editing';

type RouteNews = Extract<AlertDoc, { route: unknown }>['kind'];

function tell(
  { transaction, guide }: Editing,
  recipientIds: string[],
  kind: RouteNews,
  route: RouteFacts,
  actorId: string,
) {
  sendAlerts(transaction, recipientIds, {
    kind,
    actorId,
    route: stampOf(route, guide.crag.name),
    createdAt: Date.now(),
  });
}

const authorOf = ({ createdBy }: RouteDoc) => (createdBy ? [createdBy] : []);

export function askForReview(editing: Editing, route: RouteFacts, authorId: string) {
  tell(editing, editing.guide.crag.stewardIds, 'routeSubmitted', route, authorId);
}

export async function approveRoute(editing: Editing, route: RouteDoc, stewardId: string) {
  const { transaction, guide } = editing;
  if (route.status === 'published') return;
  expectRoom('routes', routesOf(guide).length);
  const sector = homeSector(guide, route.sectorId);
  const order = await placeAmong(transaction, collection('routes'), sector.routes, route);
  transaction.update(collection('routes').doc(route.id), {
    status: 'published',
    rejectionReason: null,
    sectorId: sector.id,
    order,
  });
  tell(editing, authorOf(route), 'routeApproved', route, stewardId);
}

export function rejectRoute(editing: Editing, route: RouteDoc, reason: string, stewardId: string) {
  if (route.status === 'published') throw new Refusal('This route has already been approved.');
  editing.transaction.update(collection('routes').doc(route.id), {
    status: 'rejected',
    rejectionReason: reason,
  });
  if (route.status === 'pending') tell(editing, authorOf(route), 'routeRejected', route, stewardId);
}
