import type { CragEdit } from '@/domain/crags';
import type { RouteDoc } from '@/domain/documents';
import { Refusal } from '@/domain/refusal';
import { climberCallable } from '../core/callable';
import { collection, database } from '../core/database';
import { refreshRouteStats } from '../people/routeStats';
import { shareRouteActivity } from '../social/activity';
import { type Editing, wasRemoved } from './editing';
import { openGuide } from './guides';
import { putNotice, removeNotice, updateCrag } from './pageEdits';
import { approveRoute, rejectRoute } from './reviews';
import { addRoute, moveRoute, removeRoute, updateRoute } from './routeEdits';
import { addSector, moveSector, removeSector, renameSector } from './sectorEdits';
import { addWall, moveWall, removeWall, updateWall } from './wallEdits';

type RouteEdit = Exclude<Extract<CragEdit, { routeId: string }>, { action: 'addRoute' }>;
type LayoutEdit = Exclude<CragEdit, { routeId: string }>;

function expectSteward({ guide }: Editing, userId: string) {
  if (!guide.crag.stewardIds.includes(userId))
    throw new Refusal('Only this crag’s stewards can change that.');
}

function editLayout(editing: Editing, edit: LayoutEdit, userId: string): void | Promise<void> {
  expectSteward(editing, userId);
  switch (edit.action) {
    case 'updateCrag':
      return updateCrag(editing, edit.changes);
    case 'putNotice':
      return putNotice(editing, edit.notice);
    case 'removeNotice':
      return removeNotice(editing, edit.noticeId);
    case 'addWall':
      return addWall(editing, edit);
    case 'updateWall':
      return updateWall(editing, edit);
    case 'moveWall':
      return moveWall(editing, edit);
    case 'removeWall':
      return removeWall(editing, edit.wallId, userId);
    case 'addSector':
      return addSector(editing, edit);
    case 'renameSector':
      return renameSector(editing, edit);
    case 'moveSector':
      return moveSector(editing, edit);
    case 'removeSector':
      return removeSector(editing, edit.sectorId, userId);
  }
}

const isSubmissionBy = (userId: string, route?: RouteDoc) =>
  route?.createdBy === userId && route.status !== 'published';

async function editRoute(editing: Editing, edit: RouteEdit, userId: string): Promise<void> {
  const stored = (await editing.transaction.get(collection('routes').doc(edit.routeId))).data();
  // An author whose first try deleted their submission can no longer show that it was theirs.
  if (!stored && edit.action === 'removeRoute') return;
  const route = stored?.cragId === editing.guide.crag.id ? stored : undefined;
  const isReview = edit.action === 'approveRoute' || edit.action === 'rejectRoute';
  if (isReview || !isSubmissionBy(userId, route)) expectSteward(editing, userId);
  if (route?.status === 'archived' && edit.action === 'removeRoute') return;
  if (!route || route.status === 'archived') throw wasRemoved('route');

  switch (edit.action) {
    case 'updateRoute':
      return updateRoute(editing, route, edit.changes, userId);
    case 'moveRoute':
      return moveRoute(editing, route, edit);
    case 'removeRoute':
      return removeRoute(editing, route);
    case 'approveRoute':
      return approveRoute(editing, route, userId);
    case 'rejectRoute':
      return rejectRoute(editing, route, edit.reason, userId);
  }
}

/** What an author logged on their pending route counts from its approval. */
async function countAuthorsAscents(routeId: string) {
  const authorId = (await collection('routes').doc(routeId).get()).data()?.createdBy;
  if (authorId)
    await Promise.all([refreshRouteStats(authorId, routeId), shareRouteActivity(authorId, routeId)]);
}

export async function applyCragEdit(userId: string, cragId: string, edit: CragEdit) {
  const edited = await database().runTransaction(async (transaction) => {
    const { guide, save } = await openGuide(transaction, cragId);
    const editing = { transaction, guide };
    if (edit.action === 'addRoute') await addRoute(editing, edit, userId);
    else if ('routeId' in edit) await editRoute(editing, edit, userId);
    else await editLayout(editing, edit, userId);
    return save();
  });
  if (edit.action !== 'approveRoute') return { guide: edited };

  await countAuthorsAscents(edit.routeId);
  return { guide: (await collection('guides').doc(cragId).get()).data() ?? edited };
}

export const editCrag = climberCallable('editCrag', ({ cragId, edit }, userId) =>
  applyCragEdit(userId, cragId, edit),
);
