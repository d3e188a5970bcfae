import { routesToTry } from './atCrag';

test('open projects come first, the latest leading, then saved routes, each once', () => {
  const routes = ['saved', 'old', 'sent', 'new', 'tried', 'other'].map((id) => ({ id }));
  const ascents = [
    ['old', 'project', '2023-01-01'],
    ['new', 'project', '2025-01-01'],
    ['new', 'attempt', '2025-02-01'],
    ['sent', 'project', '2025-01-01'],
    ['sent', 'redpoint', '2025-03-01'],
    ['tried', 'attempt', '2025-03-01'],
    ['elsewhere', 'project', '2025-04-01'],
  ].map(([routeId, style, date], id) => ({ id, routeId, style, date, createdAt: 0 }));
  const saves = new Map(['route_saved', 'route_old', 'crag_other'].map((key) => [key, true]));
  expect(routesToTry(routes, ascents, saves).map(({ route, project }) => [route.id, project?.date])).toEqual([
    ['new', '2025-01-01'],
    ['old', '2023-01-01'],
    ['saved', undefined],
  ]);
});
