import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit/math';
import { newGuideCrag, routeFieldsOf } from '@/domain/crags';
import { routesOf, unpackGuide } from '@/domain/guide';
import { LIMITS } from '@/domain/limits';
import { newClimber } from '../../dev/drive/climbers';
import { freshPlace, routeInput, seedCrag } from '../../dev/drive/crags';
import { writeGuides } from '../../scripts/catalogue/writeGuides';
import { expectCopiesToMatchSources, storedGuide } from '../support/guides';

const name = 'n'.repeat(LIMITS.nameChars);
const text = 't'.repeat(LIMITS.textChars);
const notice = (changes) => ({
  id: randomUUID(),
  kind: 'parking',
  text,
  from: null,
  until: null,
  yearly: false,
  ...changes,
});

function fullestGuide(stewardId) {
  const crag = {
    ...newGuideCrag(randomUUID(), { name, ...freshPlace(), approachText: text }, stewardId),
    notices: range(LIMITS.noticesPerCrag).map(() => notice()),
  };
  const many = (count, make) => range(count).map(() => make(randomUUID()));
  const walls = many(LIMITS.wallsPerCrag, (id) => ({
    id,
    name,
    topoPhotoKey: 'k'.repeat(200),
    sectors: many(LIMITS.sectorsPerCrag / LIMITS.wallsPerCrag, (sectorId) => ({
      id: sectorId,
      name,
      routes: many(LIMITS.routesPerCrag / LIMITS.sectorsPerCrag, (id) => ({
        id,
        cragId: crag.id,
        sectorId,
        stars: null,
        ...routeFieldsOf(routeInput(name)),
      })),
    })),
  }));
  return { crag, walls };
}

test('a crag at all its limits opens and can be edited, and each limit is refused by name', async () => {
  const [steward, visitor] = await Promise.all([newClimber(), newClimber()]);
  const guide = fullestGuide(steward.userId);
  await writeGuides([guide]);
  const edit = (edit, climber = steward) => climber.call('editCrag', { cragId: guide.crag.id, edit });
  const [
    {
      id: wallId,
      sectors: [{ id: sectorId, routes }],
    },
  ] = guide.walls;
  const addRoute = (route = routeInput('More')) => ({
    action: 'addRoute',
    routeId: randomUUID(),
    sectorId,
    route,
  });

  for (const [refusal, refused] of Object.entries({
    'A crag can have at most 2,000 routes.': addRoute(),
    'A crag can have at most 500 walls.': {
      action: 'addWall',
      wallId: 'w',
      firstSectorId: 's',
      wall: { name, topoPhotoKey: null },
    },
    'A crag can have at most 1,000 sectors.': { action: 'addSector', sectorId: 's', wallId, name },
    'A crag can have at most 10 notices.': { action: 'putNotice', notice: notice() },
    'A name can have at most 120 characters.': addRoute(routeInput(`${name}n`)),
    'A description can have at most 4,000 characters.': addRoute(
      routeInput(name, { description: `${text}t` }),
    ),
    'The approach can have at most 4,000 characters.': {
      action: 'updateCrag',
      changes: { approachText: `${text}t` },
    },
    'A notice can have at most 4,000 characters.': {
      action: 'putNotice',
      notice: notice({ text: `${text}t` }),
    },
  })) {
    await expect(edit(refused)).rejects.toThrow(refusal);
  }

  const submission = addRoute();
  await edit({ action: 'removeRoute', routeId: routes[0].id });
  await edit(submission, visitor);
  await edit(addRoute());
  await expect(edit({ action: 'approveRoute', routeId: submission.routeId })).rejects.toThrow(
    'at most 2,000 routes',
  );
  expect(routesOf(await storedGuide(guide.crag.id))).toHaveLength(LIMITS.routesPerCrag);
});

test('long descriptions leave a guide that has no room for them, and come back when it has', async () => {
  const { userId, call } = await newClimber();
  const description = '岩'.repeat(LIMITS.textChars);
  const routes = range(90).map((index) => ({ name, description, wall: index < 80 ? 'South' : 'North' }));
  const { crag } = await seedCrag({ stewardId: userId, routes });
  const descriptionsIn = (guide) => new Set(routesOf(guide).map((route) => route.description));
  expect(descriptionsIn(await storedGuide(crag.id))).toEqual(new Set([null]));

  const { guide } = await call('editCrag', {
    cragId: crag.id,
    edit: { action: 'removeWall', wallId: 'wall-1' },
  });
  expect(descriptionsIn(unpackGuide(guide.packed))).toEqual(new Set([description]));
  await expectCopiesToMatchSources(crag.id);
});
