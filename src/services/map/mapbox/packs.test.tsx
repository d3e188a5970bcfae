import '@rnmapbox/maps/setup-jest';
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { kmBetween } from '@/domain/geo';
import { mapboxPacks as packs } from './packs';

const native = NativeModules.RNMBXOfflineModule;

const CRAG = { name: 'Owl Slabs', lat: 45, lon: 5 };

const counts = (done, of) => ({
  completedResourceCount: done,
  requiredResourceCount: of,
  completedResourceSize: done * 1000,
});
const emit = (event, payload) => DeviceEventEmitter.emit(event, { payload });

async function startDownload(name) {
  const createPack = jest.spyOn(native, 'createPack').mockClear();
  const onProgress = jest.fn();
  const done = packs.download({ ...CRAG, id: name }, 3, onProgress);
  await waitFor(() => expect(createPack).toHaveBeenCalled());
  return { done, onProgress, request: createPack.mock.calls[0][0] };
}

afterEach(() => jest.restoreAllMocks());

test('a download covers the radius, with heights, and reports its size as it goes', async () => {
  const { done, onProgress, request } = await startDownload('heron');
  const [[east, north], [west, south]] = JSON.parse(request.bounds).features.map(
    ({ geometry }) => geometry.coordinates,
  );
  expect(kmBetween({ lat: north, lon: 5 }, { lat: south, lon: 5 })).toBeCloseTo(6, 1);
  expect(kmBetween({ lat: 45, lon: east }, { lat: 45, lon: west })).toBeCloseTo(6, 1);
  expect(request).toMatchObject({
    styleURL: 'mapbox://styles/mapbox/outdoors-v12',
    tilesets: ['mapbox://mapbox.mapbox-terrain-dem-v1'],
    maxZoom: 16,
    metadata: JSON.stringify({ cragName: 'Owl Slabs', name: 'heron' }),
  });

  for (const step of [counts(0, 0), counts(1, 4), counts(4, 4)]) emit('Progress', { name: 'heron', ...step });
  await done;
  expect(onProgress.mock.calls.flat()).toEqual([
    { fraction: 0, bytes: 0 },
    { fraction: 0.25, bytes: 1000 },
    { fraction: 1, bytes: 4000 },
  ]);
});

test('a download goes on after the library calls none of none complete', async () => {
  const { done, onProgress } = await startDownload('mill');
  emit('Progress', { name: 'mill', state: 'Complete', ...counts(0, 0) });
  await waitFor(() => expect(DeviceEventEmitter.listenerCount('Progress')).toBe(1));
  emit('Progress', { name: 'mill', state: 'Complete', ...counts(2, 2) });
  await done;
  expect(onProgress).toHaveBeenLastCalledWith({ fraction: 1, bytes: 2000 });
  expect(DeviceEventEmitter.listenerCount('Progress')).toBe(0);
});

test('a failed download rejects, and can be tried again under its name', async () => {
  const first = await startDownload('owl');
  emit('Error', { name: 'owl', message: 'No connection' });
  await expect(first.done).rejects.toThrow('No connection');

  const second = await startDownload('owl');
  emit('Progress', { name: 'owl', ...counts(4, 4) });
  await expect(second.done).resolves.toBeUndefined();
});

test('packs from earlier launches are listed, with or without a name, and deleted', async () => {
  jest.spyOn(native, 'getPacks').mockResolvedValue(
    [{ name: 'kiln' }, { name: 'ferry', cragName: 'Ferry Wall' }].map((about) => ({
      metadata: JSON.stringify(about),
    })),
  );
  jest.spyOn(native, 'getPackStatus').mockResolvedValue(counts(8, 8));
  const deletePack = jest.spyOn(native, 'deletePack');

  expect(await packs.list()).toEqual(
    expect.arrayContaining([
      { id: 'kiln', fraction: 1, bytes: 8000 },
      { id: 'ferry', name: 'Ferry Wall', fraction: 1, bytes: 8000 },
    ]),
  );
  await packs.remove('kiln');
  expect(deletePack).toHaveBeenCalledWith('kiln');
});
