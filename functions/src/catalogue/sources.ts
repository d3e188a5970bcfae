/** Between a guide and the source documents that it is a copy of. */
import { sortBy } from 'es-toolkit/array';
import type {
  DocumentReference,
  PartialWithFieldValue,
  SetOptions,
  WithFieldValue,
} from 'firebase-admin/firestore';
import { docIds, type RouteDoc, type SectorDoc, type WallDoc } from '@/domain/documents';
import type { Guide, GuideCrag, GuideWall } from '@/domain/guide';
import type { RouteFacts } from '@/domain/routes';
import { nameSearchFields } from '@/domain/search';
import { collection } from '../core/database';

export const newRouteDoc = (route: RouteFacts, order: number, createdBy: string | null): RouteDoc => ({
  ...route,
  ...nameSearchFields(route.name),
  description: route.description ?? '',
  order,
  status: 'published',
  rejectionReason: null,
  ratingSum: route.stars ?? 0,
  ratingCount: route.stars === null ? 0 : 1,
  createdBy,
  createdAt: Date.now(),
});

/** A transaction or a batch. */
export interface Writer {
  set<Doc>(ref: DocumentReference<Doc>, doc: PartialWithFieldValue<Doc>, options: SetOptions): unknown;
  set<Doc>(ref: DocumentReference<Doc>, doc: WithFieldValue<Doc>): unknown;
}
export type Write = (writer: Writer) => void;

const put =
  <Doc>(ref: DocumentReference<Doc>, doc: WithFieldValue<Doc>): Write =>
  (writer) =>
    writer.set(ref, doc);

export function stewardshipWrite(cragId: string, userId: string): Write {
  const team = { teamKind: 'crag', teamId: cragId } as const;
  return put(collection('memberships').doc(docIds.membership(team, userId)), {
    ...team,
    userId,
    role: 'steward',
    status: 'active',
    createdAt: Date.now(),
    needsApproval: false,
  });
}

/** A new crag's own document and its stewards' memberships. */
export const cragWrites = (crag: GuideCrag, createdBy: string | null): Write[] => [
  put(collection('crags').doc(crag.id), {
    ...crag,
    ...nameSearchFields(crag.name),
    createdBy,
    createdAt: Date.now(),
  }),
  ...crag.stewardIds.map((userId) => stewardshipWrite(crag.id, userId)),
];

export const routeWrite = (route: RouteFacts, order: number, createdBy: string | null): Write =>
  put(collection('routes').doc(route.id), newRouteDoc(route, order, createdBy));

/** A new wall with its sectors and routes. */
export const wallWrites = (
  cragId: string,
  { sectors, ...wall }: GuideWall,
  order: number,
  createdBy: string | null,
): Write[] => [
  put(collection('crags/*/walls', cragId).doc(wall.id), { ...wall, cragId, order }),
  ...sectors.flatMap(({ routes, ...sector }, order) => [
    put(collection('crags/*/sectors', cragId).doc(sector.id), { ...sector, wallId: wall.id, order }),
    ...routes.map((route, order) => routeWrite(route, order, createdBy)),
  ]),
];

export const contentWrites = ({ crag, walls }: Guide, createdBy: string | null): Write[] =>
  walls.flatMap((wall, order) => wallWrites(crag.id, wall, order, createdBy));

export interface Sources {
  crag: GuideCrag;
  walls: WallDoc[];
  sectors: SectorDoc[];
  routes: (RouteFacts & Pick<RouteDoc, 'order' | 'status'>)[];
}

const inOrder = <Part extends { id: string; order: number }>(parts: Part[]) => sortBy(parts, ['order', 'id']);

export function guideFrom({ crag, walls, sectors, routes }: Sources): Guide {
  const published = routes.filter(({ status }) => status === 'published');
  return {
    crag,
    walls: inOrder(walls).map((wall) => ({
      ...wall,
      sectors: inOrder(sectors.filter(({ wallId }) => wallId === wall.id)).map((sector) => ({
        ...sector,
        routes: inOrder(published.filter(({ sectorId }) => sectorId === sector.id)),
      })),
    })),
  };
}
