import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit/math';
import { routesOf, unpackGuide } from '@/domain/guide';
import { namePrefixOf } from '@/domain/search';
import { logAscent } from '../../dev/drive/ascents';
import { newClimber } from '../../dev/drive/climbers';
import { freshPlace, routeInput, seedCrag } from '../../dev/drive/crags';
import { countReads } from '../../dev/drive/reads';
import { applyCragEdit } from '../../functions/src/catalogue/editCrag';
import { collection } from '../../functions/src/core/database';
import { digestsNear, expectCopiesToMatchSources, stored, storedGuide } from '../support/guides';

async function stewarded(routes = []) {
  const seeded = await seedCrag({ stewardId: 'steward', routes });
  const edit = async (action, fields) =>
    unpackGuide((await applyCragEdit('steward', seeded.crag.id, { action, ...fields })).guide.packed);
  return { ...seeded, edit };
}

const namesIn = (guide) => routesOf(guide).map(({ name }) => name);

test('a crag that moves leaves its old area and its old weather, and is found by its new name', async () => {
  const { crag, at, edit } = await stewarded([{ name: 'A', grade: '7a', stars: 4 }]);
  await collection('weather').doc(crag.id).set({ failures: 1 });
  const elsewhere = freshPlace();
  await edit('updateCrag', { changes: { ...elsewhere, name: 'Heron Buttress' } });

  expect((await digestsNear(at)).map(({ id }) => id)).not.toContain(crag.id);
  expect((await digestsNear(elsewhere)).find(({ id }) => id === crag.id)).toMatchObject({
    name: 'Heron Buttress',
    tallies: [{ type: 'sport', gradeIndex: 17, count: 1 }],
    topStars: 4,
  });
  expect((await stored('crags', crag.id)).namePrefixes).toContain(namePrefixOf('buttr'));
  expect(await stored('weather', crag.id)).toBeUndefined();
});

test('a length typed in feet is kept beside its whole metres, through other edits and a rebuild', async () => {
  const { crag, routes, edit } = await stewarded([{ name: 'A' }]);
  await edit('updateRoute', { routeId: routes[0].id, changes: { lengthM: 30, lengthFt: 100 } });
  const guide = await edit('updateRoute', { routeId: routes[0].id, changes: { name: 'B' } });
  expect(routesOf(guide)).toMatchObject([{ name: 'B', lengthM: 30, lengthFt: 100 }]);
  await expectCopiesToMatchSources(crag.id);
});

test('edits made at the same moment are all kept', async () => {
  const { crag, routes, wallId, edit } = await stewarded([{ name: 'A' }]);
  await Promise.all([
    edit('updateRoute', { routeId: routes[0].id, changes: { name: 'B' } }),
    edit('updateRoute', { routeId: routes[0].id, changes: { grade: '5.11d' } }),
    edit('updateWall', { wallId, changes: { topoPhotoKey: 'topo' } }),
  ]);
  expect((await storedGuide(crag.id)).walls).toMatchObject([
    { topoPhotoKey: 'topo', sectors: [{ routes: [{ name: 'B', gradeIndex: 17, gradeLabel: '5.11d' }] }] },
  ]);
  await expectCopiesToMatchSources(crag.id);
});

test('a repeated edit does not write the guide again', async () => {
  const { crag, wallId, sectorId, edit } = await stewarded();
  const routeId = randomUUID();
  const writtenAt = async () => (await collection('guides').doc(crag.id).get()).updateTime;
  for (const [action, fields] of Object.entries({
    addWall: { wallId: 'w', firstSectorId: 's', wall: { name: 'North', topoPhotoKey: null } },
    addSector: { sectorId: 't', wallId, name: 'Left' },
    addRoute: { routeId, sectorId, route: routeInput('A') },
    removeRoute: { routeId },
    removeSector: { sectorId: 't' },
    removeWall: { wallId: 'w' },
  })) {
    const first = [await edit(action, fields), await writtenAt()];
    expect([await edit(action, fields), await writtenAt()]).toEqual(first);
  }
});

test('a change of type needs a grade of that type', async () => {
  const { routes, edit } = await stewarded([{ name: 'A', grade: '5.10a' }]);
  const change = (changes) => edit('updateRoute', { routeId: routes[0].id, changes });
  await expect(change({ type: 'boulder' })).rejects.toThrow('“5.10a” is not a boulder grade.');
  await expect(change({ grade: '?' })).rejects.toThrow('“?” is not a route grade.');
  expect(routesOf(await change({ type: 'boulder', grade: 'v7' }))).toMatchObject([
    { gradeIndex: 22, gradeLabel: 'V7' },
  ]);
});

test('a crag keeps one wall, and a wall one sector', async () => {
  const { wallId, sectorId, edit } = await stewarded();
  await expect(edit('removeWall', { wallId })).rejects.toThrow('A crag needs at least one wall.');
  await expect(edit('removeSector', { sectorId })).rejects.toThrow('A wall needs at least one sector.');
  await edit('addWall', { wallId: 'w', firstSectorId: 's', wall: { name: 'North', topoPhotoKey: null } });
  await expect(edit('moveSector', { sectorId, wallId: 'w', beforeId: null })).rejects.toThrow(
    'A wall needs at least one sector.',
  );
});

test('the order holds after more moves into one gap than a number can be halved', async () => {
  const { crag, routes, sectorId, edit } = await stewarded(['A', 'B', 'C', 'D'].map((name) => ({ name })));
  for (const move of range(57)) {
    const [routeId, beforeId] = move % 2 ? [routes[2].id, routes[3].id] : [routes[3].id, routes[2].id];
    await edit('moveRoute', { routeId, sectorId, beforeId });
    if (move > 50) await expectCopiesToMatchSources(crag.id);
  }
  expect(namesIn(await storedGuide(crag.id))).toEqual(['A', 'B', 'D', 'C']);
});

test('logbooks outlive a regrade and a removal, and a removed route can still be logged', async () => {
  const climber = await newClimber();
  const { routes, edit } = await stewarded([{ name: 'Logged' }, { name: 'Queued', wall: 'North' }]);
  const { ascent } = await logAscent(climber, routes[0].id);
  await edit('updateRoute', { routeId: routes[0].id, changes: { name: 'Other', grade: '8a' } });
  await edit('removeRoute', { routeId: routes[0].id });

  expect(namesIn(await edit('removeWall', { wallId: 'wall-1' }))).toEqual([]);
  expect(await stored('ascents', ascent.id)).toMatchObject({
    routeName: 'Logged',
    gradeLabel: '6a',
    xpAwarded: 60,
  });
  expect((await logAscent(climber, routes[1].id)).ascent.routeName).toBe('Queued');
  await expect(edit('updateRoute', { routeId: routes[1].id, changes: {} })).rejects.toThrow(
    'This route has been removed.',
  );
});

test('editing a route reads two documents, whatever the size of the crag', async () => {
  for (const size of [10, 600]) {
    const { routes, edit } = await stewarded(range(size).map((index) => ({ name: `Route ${index}` })));
    expect(
      await countReads(() => edit('updateRoute', { routeId: routes[5].id, changes: { bolts: 9 } })),
    ).toBe(2);
  }
});
