/** Between a guide and the source documents that it is a copy of. */
import { sortBy } from 'es-toolkit/array';
import type { CragDoc, MembershipDoc, RouteDoc, SectorDoc, WallDoc } from '@/domain/documents';
import type { Guide, GuideCrag } from '@/domain/guide';
import type { RouteFacts } from '@/domain/routes';
import { nameSearchFields } from '@/domain/search';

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

export const stewardshipOf = (cragId: string, userId: string): MembershipDoc => ({
  teamKind: 'crag',
  teamId: cragId,
  userId,
  role: 'steward',
  status: 'active',
  createdAt: Date.now(),
  needsApproval: false,
});

/** The documents of a crag that does not exist yet. */
export function sourcesOf({ crag, walls }: Guide, createdBy: string | null) {
  return {
    crag: { ...crag, ...nameSearchFields(crag.name), createdBy, createdAt: Date.now() } satisfies CragDoc,
    stewardships: crag.stewardIds.map((userId) => stewardshipOf(crag.id, userId)),
    walls: walls.map(({ id, name, topoPhotoKey }, order): WallDoc => ({
      id,
      cragId: crag.id,
      name,
      topoPhotoKey,
      order,
    })),
    sectors: walls.flatMap((wall) =>
      wall.sectors.map(({ id, name }, order): SectorDoc => ({ id, wallId: wall.id, name, order })),
    ),
    routes: walls
      .flatMap((wall) => wall.sectors)
      .flatMap((sector) => sector.routes.map((route, order) => newRouteDoc(route, order, createdBy))),
  };
}

interface Sources {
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
