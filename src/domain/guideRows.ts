import { uniq } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import { isInBand } from './cragPyramid';
import { FIRST_SECTOR_NAME } from './crags';
import { gradeReadings } from './filters';
import { type Guide, type GuideSector, type GuideWall, routesOf } from './guide';
import type { RouteFacts } from './routes';
import { foldName, indexByName } from './search';

/** One line of a crag's page. */
export type GuideRow = { key: string } & (
  | { kind: 'wall'; wall: GuideWall }
  | { kind: 'sector'; name: string }
  | { kind: 'route'; route: RouteFacts; number?: number }
);

/** In the order of their numbers on the wall's topo. */
export const routesOnWall = ({ sectors }: GuideWall): RouteFacts[] => sectors.flatMap(({ routes }) => routes);

/** Routes count from 1 across a wall's sectors, and only where there is a topo to find the number on. */
const topoNumbers = (wall: GuideWall) =>
  new Map(wall.topoPhotoKey ? routesOnWall(wall).map((route, at) => [route, at + 1]) : []);

/** A wall's only sector needs no heading, unless somebody gave it a name of its own. */
export const isWorthNaming = ({ name }: GuideSector, wall: GuideWall) =>
  wall.sectors.length > 1 || (name !== FIRST_SECTOR_NAME && name !== wall.name);

/** Nor does a crag's only wall, while it has no topo and just repeats the crag's name or is still empty. */
const isWholeCrag = (wall: GuideWall, { crag, walls }: Guide) =>
  walls.length === 1 && !wall.topoPhotoKey && (wall.name === crag.name || routesOnWall(wall).length === 0);

/** The whole guide, or only `matches` under the headings that they belong to. Numbers stay as they were. */
export function guideRows(guide: Guide, matches?: ReadonlySet<RouteFacts>): GuideRow[] {
  const under = (heading: GuideRow, rows: GuideRow[]) =>
    matches && rows.length === 0 ? [] : [heading, ...rows];

  return guide.walls.flatMap((wall) => {
    const numbers = topoNumbers(wall);
    const rows = wall.sectors.flatMap((sector) => {
      const { id, name, routes } = sector;
      const shown = routes
        .filter((route) => matches?.has(route) ?? true)
        .map((route): GuideRow => ({ kind: 'route', key: route.id, route, number: numbers.get(route) }));
      return isWorthNaming(sector, wall)
        ? under({ kind: 'sector', key: `sector/${id}`, name }, shown)
        : shown;
    });
    return isWholeCrag(wall, guide) ? rows : under({ kind: 'wall', key: `wall/${wall.id}`, wall }, rows);
  });
}

/** Where in the guide a published route is. */
export function placeInGuide({ walls }: Guide, routeId: string) {
  for (const wall of walls) {
    for (const sector of wall.sectors) {
      const route = sector.routes.find(({ id }) => id === routeId);
      if (route) return { wall, sector, route, number: topoNumbers(wall).get(route) };
    }
  }
  return undefined;
}

/** Finds a crag's routes by grade, by name, or by the name of their wall. */
export function guideSearch(guide: Guide) {
  const routes = routesOf(guide);
  const indexes = once(() => ({ routes: indexByName(routes), walls: indexByName(guide.walls) }));

  return (text: string): RouteFacts[] => {
    const graded = gradeReadings(text, [])
      .map((reading) => routes.filter((route) => isInBand(route, reading)))
      .find((some) => some.length > 0);
    const found = [...(graded ?? []), ...indexes().routes(text)];
    // Hundreds of walls may be called "Boulder …": half a wall's name must not drown out "La Boule".
    const walls = indexes()
      .walls(text)
      .filter(({ name }) => found.length === 0 || foldName(name) === foldName(text));
    return uniq([...found, ...walls.flatMap(routesOnWall)]);
  };
}
