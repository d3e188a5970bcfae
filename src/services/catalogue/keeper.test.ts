import { QueryClient } from '@tanstack/react-query';
import { range } from 'es-toolkit/math';
import { initializeApp } from 'firebase/app';
import { getFirestore } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';
import { areaIdOf } from '@/domain/geo';
import { memoryCatalogue, memoryPhotoCopies, memoryStorage } from '../../../tests/support/device';
import { openChoices } from '../account/choices';
import { keysOf } from '../storage/keys';
import { openShelf } from '../storage/shelf';
import { openCatalogue } from './catalogue';
import { openKeeper } from './keeper';
import { openPhotoKeeping } from './photoKeeping';

const keys = keysOf('rosa');
// It only names collections, and never connects.
const db = getFirestore(initializeApp({ projectId: 'demo-unused' }));

const HOME = { lat: 45.6, lon: 4.9 };
const TRIP = { lat: 48.4, lon: 2.6, name: 'Fontainebleau' };
const PLAN = { centres: [HOME], mayPrune: true, savedCragIds: ['saved'], trips: [TRIP] };

function aPhone() {
  const server = Object.assign(memoryCatalogue(), { db });
  server.publish('near', HOME);
  server.publish('saved', { lat: 40, lon: -105 });
  server.publish('trip', { lat: 48.5, lon: 2.6 });
  server.publish('beyond-trip', { lat: 49, lon: 2.6 });
  const [storage, photoCopies] = [memoryStorage(), memoryPhotoCopies()];
  const stored = (folder) =>
    [...storage.entries.keys()]
      .filter((key) => key.startsWith(folder))
      .map((key) => key.slice(folder.length))
      .sort();

  async function launch() {
    const base = { server, shelf: openShelf(storage), keys };
    const catalogue = openCatalogue(base);
    const connection = { state: createStore(() => ({ offline: !server.reachable })) };
    const photos = openPhotoKeeping(
      { media: { urlFor: async (key) => key }, photoCopies },
      new QueryClient(),
      connection,
    );
    const keeper = openKeeper(base, catalogue, photos, await openChoices(base));
    const keep = (changes = {}) => keeper.carryOut({ ...PLAN, ...changes }, new AbortController().signal);
    return { catalogue, keeper, keep, trip: () => Object.values(keeper.tripProgress.getState())[0] };
  }
  return { server, storage, photoCopies, stored, launch };
}

test('nearby, saved and trip crags are kept, the last two with photos, and only a changed guide is read again', async () => {
  const { server, photoCopies, stored, launch } = aPhone();
  await (await launch()).keep();
  expect(stored(keys.guides)).toEqual(['near', 'saved', 'trip']);
  expect(server.guidesRead.splice(0)).toHaveLength(3);

  server.publish('saved', { lat: 40, lon: -105 }, '2');
  await (await launch()).keep();
  expect(server.guidesRead).toEqual(['saved']);
  expect([...photoCopies.kept].sort()).toEqual(['saved-hero-2', 'saved-topo', 'trip-hero-1', 'trip-topo']);
});

test('nothing is removed while the server or the position is missing, and a kept trip is ready offline', async () => {
  const { server, photoCopies, stored, launch } = aPhone();
  await (await launch()).keep();
  server.reachable = false;
  const app = await launch();
  await expect(app.keep({ centres: [{ lat: 0, lon: 0 }], savedCragIds: [] })).rejects.toThrow();
  expect(app.trip()).toMatchObject({ status: 'ready', kept: 1 });

  server.reachable = true;
  await app.keep({ centres: [], mayPrune: false });
  expect([stored(keys.guides).length, photoCopies.kept.size]).toEqual([3, 4]);
  await app.keep({ savedCragIds: [], trips: [] });
  expect([stored(keys.guides), photoCopies.kept.size]).toEqual([['near'], 0]);
});

test('a trip says why it stopped, and goes on from there', async () => {
  const { storage, photoCopies, launch } = aPhone();
  const app = await launch();
  const keepTrip = () => app.keep({ savedCragIds: [] });
  storage.capacity = 0;
  await keepTrip();
  expect(app.trip()).toMatchObject({
    status: 'stopped',
    failure: { message: 'This phone’s storage is full.' },
  });

  storage.capacity = Infinity;
  jest.spyOn(photoCopies, 'keep').mockRejectedValueOnce(new Error('503'));
  await keepTrip();
  expect([app.trip().status, [...photoCopies.kept]]).toEqual(['stopped', ['trip-topo']]);
  await keepTrip();
  expect(app.trip()).toEqual({ status: 'ready', crags: 1, kept: 1 });
  expect(storage.entries.has(keys.areas + areaIdOf(TRIP))).toBe(true);
});

test('a long run of browsing does not grow memory, and leaves only the opened crags on the disk', async () => {
  const { server, storage, stored, launch } = aPhone();
  const { catalogue, keeper, keep } = await launch();
  for (const at of range(400)) {
    const place = { lat: -60 + (at % 20) * 2, lon: Math.floor(at / 20) * 2 };
    server.publish(`crag-${at}`, place);
    await catalogue.loadAreas([areaIdOf(place)]);
    await catalogue.loadGuides([`crag-${at}`]);
    if (at % 2) keeper.noteOpened(`crag-${at}`);
    if (at % 100 === 99) await keep();
  }
  const { areas, guides } = catalogue.state.getState();
  expect(areas.size).toBeLessThan(35);
  expect(areas.has(areaIdOf(guides.get('crag-399').crag))).toBe(false);
  expect(guides.size).toBeLessThan(140);
  expect(guides.has('saved') && guides.has('crag-201')).toBe(true);
  const openedFrom = (first) => [
    ...range(first, 400, 2)
      .map((at) => `crag-${at}`)
      .sort(),
    'near',
    'saved',
    'trip',
  ];
  expect(stored(keys.guides)).toEqual(openedFrom(1));
  expect(stored(keys.areas).length).toBeLessThan(210);

  server.reachable = false;
  const { catalogue: atFirstCrag } = await launch();
  const areaId = areaIdOf({ lat: -58, lon: 0 });
  await Promise.allSettled([atFirstCrag.loadAreas([areaId]), atFirstCrag.refreshGuide('crag-1')]);
  expect(atFirstCrag.state.getState().areas.get(areaId).crags).toMatchObject([{ id: 'crag-1' }]);
  expect(atFirstCrag.state.getState().guides.has('crag-1')).toBe(true);

  // Once the disk is full, the older ones make way for a new nearby crag.
  server.reachable = true;
  server.publish('newcomer', HOME);
  storage.capacity = storage.size() + 100;
  const later = await launch();
  await later.keep();
  await later.keep();
  expect(stored(keys.guides)).toEqual([...openedFrom(201), 'newcomer'].sort());
});

test('a trip to a place that was just left is on the disk, and not only in memory', async () => {
  const { server, launch } = aPhone();
  const app = await launch();
  await app.keep({ centres: [HOME, TRIP], trips: [] });
  await app.keep({ trips: [] });
  await app.keep();

  server.reachable = false;
  const onTheTrip = await launch();
  await expect(onTheTrip.keep()).rejects.toThrow();
  expect(onTheTrip.trip()).toMatchObject({ status: 'ready', kept: 1 });
});

test('a crag that is opened from afar is listed there offline, also if it is newer than its stored area', async () => {
  const { server, launch } = aPhone();
  for (const cragId of ['old', 'new']) {
    server.publish(cragId, { lat: 10, lon: 10 });
    const { catalogue, keeper } = await launch();
    await catalogue.refreshGuide(cragId);
    await keeper.keepAreaOf(cragId);
  }
  const listed = await (await launch()).catalogue.areas.recall([areaIdOf({ lat: 10, lon: 10 })]);
  expect(listed.map(({ id }) => id)).toEqual(['old', 'new']);
});

test('clearing takes the crags and their weather, and leaves crews and challenges', async () => {
  const { storage, stored, launch } = aPhone();
  const { keeper, keep } = await launch();
  await keep();
  await storage.multiSet([`${keys.weather}near`, `${keys.answers}challenges`].map((key) => [key, '[]']));
  await keeper.clear();
  expect([keys.guides, keys.areas, keys.answers].map(stored)).toEqual([[], [], ['challenges']]);
});

test('the guides that arrive are kept when the signal fails the rest', async () => {
  const { server, stored, launch } = aPhone();
  jest.spyOn(server, 'readOne').mockRejectedValueOnce(new Error('unavailable'));
  await expect((await launch()).catalogue.loadGuides(['near', 'trip'])).rejects.toThrow('unavailable');
  expect(stored(keys.guides)).toEqual(['trip']);
});

test('the answer to an edit is not undone by a slower read', async () => {
  const { server, launch } = aPhone();
  const { catalogue } = await launch();
  const { readByIds } = server;
  server.readByIds = (...request) =>
    readByIds(...request).finally(() => catalogue.acceptGuides([server.publish('near', HOME, '2')]));
  await catalogue.refreshGuide('near');
  expect(catalogue.state.getState().guides.get('near').digest.guideVersion).toBe('2');
});
