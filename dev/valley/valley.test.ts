import { cragInputSchema, wallInputSchema } from '@/domain/crags';
import { kmBetween } from '@/domain/geo';
import { routesOf } from '@/domain/guide';
import { idSchema } from '@/domain/limits';
import { isInForce, noticeSchema } from '@/domain/notices';
import { routeInputSchema } from '@/domain/routes';
import { VALLEY_CENTRE, VILLAGES } from './geography';
import { valleyGuides } from './guides';
import { valleyPictures } from './pictures';

const guides = valleyGuides();
const crags = guides.map(({ crag }) => crag);
const walls = guides.flatMap((guide) => guide.walls);
const sectors = walls.flatMap((wall) => wall.sectors);
const routes = guides.flatMap(routesOf);

const refusedBy = (schema, values) => values.filter((value) => !schema.safeParse(value).success);
const repeatsIn = (values) => values.filter((value, position) => values.indexOf(value) !== position);

test('the valley passes the schemas that typed-in crags must pass', () => {
  expect(refusedBy(cragInputSchema, crags)).toEqual([]);
  expect(
    refusedBy(
      noticeSchema,
      crags.flatMap(({ notices }) => notices),
    ),
  ).toEqual([]);
  expect(refusedBy(wallInputSchema, walls)).toEqual([]);
  expect(
    refusedBy(
      routeInputSchema,
      routes.map((route) => ({ ...route, grade: route.gradeLabel })),
    ),
  ).toEqual([]);
});

test('ids are valid and unique', () => {
  const ids = [...VILLAGES, ...crags, ...walls, ...sectors, ...routes].map(({ id }) => id);
  expect(refusedBy(idSchema, ids)).toEqual([]);
  expect(repeatsIn(ids)).toEqual([]);
});

test('Heron Buttress is nearest, and only Falcon Scar is closed in January', () => {
  const [nearest] = [...crags].sort((a, b) => kmBetween(VALLEY_CENTRE, a) - kmBetween(VALLEY_CENTRE, b));
  const closes = (notice) => notice.kind === 'closure' && isInForce(notice, '2031-01-15');
  expect(nearest.name).toBe('Heron Buttress');
  expect(crags.filter(({ notices }) => notices.some(closes)).map(({ name }) => name)).toEqual([
    'Falcon Scar',
  ]);
});

test('every photo key has a picture, and a topo numbers and grades its routes in order', () => {
  const pictures = valleyPictures();
  const keys = [...crags.map((crag) => crag.heroPhotoKey), ...walls.map((wall) => wall.topoPhotoKey)];
  expect(new Set(pictures.keys())).toEqual(new Set(keys.filter(Boolean)));

  for (const wall of walls.filter(({ topoPhotoKey }) => topoPhotoKey)) {
    const labels = pictures.get(wall.topoPhotoKey).matchAll(/>(\d+)<\/text><text[^>]*>(\d[a-c]?\+?)</gi);
    const wallRoutes = wall.sectors.flatMap((sector) => sector.routes);
    expect([...labels].map(([, number, grade]) => `${number} ${grade}`)).toEqual(
      wallRoutes.map(({ gradeLabel }, position) => `${position + 1} ${gradeLabel}`),
    );
  }
});
