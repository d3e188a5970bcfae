import { once } from 'es-toolkit/function';
import type { CragEdit } from '@/domain/crags';
import type { Guide, GuideSector, GuideWall } from '@/domain/guide';
import { guideSearch, routesOnWall } from '@/domain/guideRows';
import type { RouteFacts } from '@/domain/routes';
import { indexByName } from '@/domain/search';
import { type Named, placeNames } from '../places';

export type PartKind = 'wall' | 'sector' | 'route';

/** A place among siblings: after one and before another, either of which may be missing. */
export interface Spot {
  kind: PartKind;
  parent: Named;
  afterId?: string;
  beforeId: string | null;
}

/** Something that can be moved. */
export interface Part extends Named {
  kind: PartKind;
  parentId: string;
}

/** One line of the editor, with the spot just above it. A route found by a search has none. */
export type EditorRow = { key: string } & (
  | { kind: 'wall'; part: GuideWall; spot: Spot }
  | { kind: 'sector'; part: GuideSector; spot: Spot }
  | { kind: 'route'; part: RouteFacts; spot?: Spot; number?: number; place?: string }
  | { kind: 'end'; spot: Spot }
);

const spotAt = (kind: PartKind, parent: Named, siblings: Named[], at: number): Spot => ({
  kind,
  parent,
  afterId: siblings[at - 1]?.id,
  beforeId: siblings[at]?.id ?? null,
});

const endOf = (kind: PartKind, parent: Named, siblings: Named[]): EditorRow => ({
  kind: 'end',
  key: `end/${kind}/${parent.id}`,
  spot: spotAt(kind, parent, siblings, siblings.length),
});

const wallRow = ({ crag, walls }: Guide, wall: GuideWall, at = walls.indexOf(wall)): EditorRow => ({
  kind: 'wall',
  key: `wall/${wall.id}`,
  part: wall,
  spot: spotAt('wall', crag, walls, at),
});

export const wallRows = (guide: Guide): EditorRow[] => [
  ...guide.walls.map((wall, at) => wallRow(guide, wall, at)),
  endOf('wall', guide.crag, guide.walls),
];

export function rowsOnWall(wall: GuideWall): EditorRow[] {
  const numbers = new Map(routesOnWall(wall).map((route, at) => [route, at + 1]));
  const sectorRows = wall.sectors.flatMap((sector, index): EditorRow[] => [
    {
      kind: 'sector',
      key: `sector/${sector.id}`,
      part: sector,
      spot: spotAt('sector', wall, wall.sectors, index),
    },
    ...sector.routes.map((route, at): EditorRow => ({
      kind: 'route',
      key: route.id,
      part: route,
      number: numbers.get(route),
      spot: spotAt('route', sector, sector.routes, at),
    })),
    endOf('route', sector, sector.routes),
  ]);
  return [...sectorRows, endOf('sector', wall, wall.sectors)];
}

/** Finds walls by name, and routes as the crag's page does. */
export function rowSearch(guide: Guide) {
  const findRoutes = guideSearch(guide);
  const index = once(() => ({ findWalls: indexByName(guide.walls), places: placeNames(guide) }));
  return (text: string): EditorRow[] => {
    const { findWalls, places } = index();
    return [
      ...findWalls(text).map((wall) => wallRow(guide, wall)),
      ...findRoutes(text).map((part): EditorRow => ({
        kind: 'route',
        key: part.id,
        part,
        place: places.get(part.sectorId),
      })),
    ];
  };
}

/** Whether putting the part there would move it at all. */
export const isOpenTo = (part: Part, spot: Spot) =>
  spot.kind === part.kind && spot.afterId !== part.id && spot.beforeId !== part.id;

export function moveEdit({ kind, id }: Part, parentId: string, beforeId: string | null): CragEdit {
  switch (kind) {
    case 'wall':
      return { action: 'moveWall', wallId: id, beforeId };
    case 'sector':
      return { action: 'moveSector', sectorId: id, wallId: parentId, beforeId };
    case 'route':
      return { action: 'moveRoute', routeId: id, sectorId: parentId, beforeId };
  }
}
