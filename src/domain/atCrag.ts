import { groupBy } from 'es-toolkit/array';
import { type Ascent, newestFirst, openProject } from './ascents';
import { saveKeyOf } from './people';
import type { RouteFacts } from './routes';

/** This close to a crag, a climber is at it. */
export const AT_CRAG_KM = 0.5;

export interface RouteToTry {
  route: RouteFacts;
  /** The latest day on it, if it is an open project. Otherwise it is saved. */
  project?: Ascent;
}

/** What a climber came for among these routes: open projects, the latest first, and then saved routes. */
export function routesToTry(
  routes: readonly RouteFacts[],
  ascents: readonly Ascent[],
  saves: ReadonlyMap<string, unknown>,
): RouteToTry[] {
  const byRoute = groupBy(ascents, ({ routeId }) => routeId);
  const all = routes.map((route) => ({ route, project: openProject(byRoute[route.id] ?? []) }));
  const projects = all.flatMap(({ route, project }) => (project ? { route, project } : []));
  const saved = all.filter(
    ({ route, project }) => !project && saves.has(saveKeyOf({ targetType: 'route', targetId: route.id })),
  );
  return [...projects.sort((a, b) => newestFirst(a.project, b.project)), ...saved];
}
