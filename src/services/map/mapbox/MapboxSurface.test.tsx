import '@rnmapbox/maps/setup-jest';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, NativeModules, Platform } from 'react-native';
import { afterFrame } from '@/lib/afterFrame';
import { deferredSurface } from '../deferredSurface';
import { collectionOf, pointFeature } from '../geometry';
import { startMapbox } from './start';

// The library's set-up leaves out these events, which both native modules have.
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'CameraChanged';
NativeModules.RNMBXModule.EventTypes.MapLoadingError = 'MapLoadingError';
// The library addresses native views by their tags, which the test renderer does not give them.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

const HERE = { lat: 45, lon: 5 };
const POSE = { centre: HERE, zoom: 11, bearing: 0, pitch: 0 };
const PIN = pointFeature(HERE, { key: 'heron' });

const iconNamed = (name) => ({ name, size: 8, paths: [{ d: 'M0 0H8V8Z', fill: '#000' }] });
const pins = (changes) => ({
  id: 'pins',
  features: collectionOf([PIN]),
  icons: [iconNamed('ring')],
  layers: [
    { id: 'edge', type: 'line', style: { lineWidth: 2 } },
    { id: 'glow', type: 'circle', style: { circleColor: '#306E6F' } },
    { id: 'discs', type: 'symbol', style: { iconImage: ['get', 'icon'] } },
  ],
  ...changes,
});

const natives = (type) => screen.UNSAFE_queryAllByType(`RNMBX${type}`);
const native = (type) => natives(type)[0];
const send = (view, handler, payload, type) =>
  act(async () => native(view).props[handler]({ nativeEvent: { type, payload } }));
const loadStyle = () => send('MapView', 'onMapChange', {}, 'DidFinishLoadingStyle');
const layOut = () =>
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 760 } } });

async function mount(given) {
  const Surface = deferredSurface(async () => (await startMapbox('pk.test')).Surface);
  const handlers = ['onLoad', 'onFail', 'onGap', 'onStale', 'onPoseChange', 'onPress', 'onLongPress'].map(
    (name) => [name, jest.fn()],
  );
  const props = {
    scheme: 'light',
    basemap: 'paper',
    initialPose: POSE,
    move: null,
    overlays: [],
    interactive: true,
    coveredBottom: 300,
    ...Object.fromEntries(handlers),
    ...given,
  };
  const tree = (changes) => <Surface {...props} {...changes} />;
  render(tree());
  await act(afterFrame);
  return { ...props, update: (changes) => screen.rerender(tree(changes)) };
}

async function show(given) {
  const surface = await mount(given);
  layOut();
  return surface;
}

beforeEach(() => jest.clearAllMocks());

test('no map is made until the token is in place, and telemetry is off', async () => {
  let acceptToken;
  NativeModules.RNMBXModule.setAccessToken.mockReturnValueOnce(
    new Promise((resolve) => (acceptToken = resolve)),
  );
  await mount();
  expect(NativeModules.RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(screen.toJSON()).toBeNull();

  await act(async () => acceptToken());
  layOut();
  expect(natives('MapView')).toHaveLength(1);
  expect(NativeModules.RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('the logo and attribution stay on, above the sheet', async () => {
  await show();
  expect(native('MapView').props).toMatchObject({
    logoEnabled: true,
    attributionEnabled: true,
    logoPosition: { bottom: 308 },
    attributionPosition: { bottom: 308 },
  });
});

test.each([
  ['paper', false, 'hillshade'],
  ['satellite', false, 'photos'],
  ['terrain', true, 'hillshade'],
])('%s gets our own style', async (basemap, isRaised, ground) => {
  await show({ basemap });
  const { styleURL, pitchEnabled } = native('MapView').props;
  const style = JSON.parse(styleURL);
  expect(style.layers.map(({ id }) => id)).toContain(ground);
  expect(['terrain' in style, pitchEnabled]).toEqual([isRaised, isRaised]);
});

test('layers wait for the style, and new pins reuse their source', async () => {
  const { update } = await show({ overlays: [pins()] });
  expect(natives('ShapeSource')).toEqual([]);

  await loadStyle();
  const source = native('ShapeSource');
  expect(JSON.parse(source.props.shape).features).toEqual([PIN]);
  expect(['LineLayer', 'CircleLayer', 'SymbolLayer'].map((type) => native(type).props)).toMatchObject([
    { id: 'edge', sourceID: 'pins', reactStyle: { lineWidth: { stylevalue: { value: 2 } } } },
    { id: 'glow', sourceID: 'pins', reactStyle: { circleColor: { styletype: 'color' } } },
    { id: 'discs', sourceID: 'pins', reactStyle: { iconImage: { styletype: 'image' } } },
  ]);

  update({ overlays: [pins({ features: collectionOf([]), icons: ['ring', 'later'].map(iconNamed) })] });
  expect(native('ShapeSource')).toBe(source);
  expect(JSON.parse(source.props.shape).features).toEqual([]);
  expect(natives('Images').map((images) => images.findByType('RNMBXImage').props.name)).toEqual([
    'summit',
    'car-park',
    'ring',
    'later',
  ]);
});

test('a move waits for the style and is made once', async () => {
  const { updateCameraStop } = NativeModules.RNMBXCameraModule;
  const { update } = await show({
    move: { pose: { centre: { lat: 46, lon: 6 }, zoom: 13, bearing: 20, pitch: 60 }, durationMs: 600 },
  });
  expect(native('Camera').props.defaultStop).toMatchObject({
    zoom: 11,
    centerCoordinate: expect.stringContaining('[5,45]'),
  });
  expect(updateCameraStop).not.toHaveBeenCalled();

  await loadStyle();
  update({ coveredBottom: 80 });
  expect(updateCameraStop.mock.calls).toEqual([
    [
      1,
      {
        centerCoordinate: expect.stringContaining('[6,46]'),
        zoom: 13,
        heading: 20,
        pitch: 60,
        duration: 600,
        mode: 'Ease',
      },
    ],
  ]);
});

test('loading, presses and gestures are reported', async () => {
  const surface = await show({ overlays: [pins({ pressable: true })] });
  await loadStyle();
  expect(surface.onLoad).not.toHaveBeenCalled();

  await send('MapView', 'onMapChange', {}, 'DidFinishLoadingMap');
  await send('ShapeSource', 'onMapboxShapeSourcePress', {
    features: [PIN],
    coordinates: { latitude: 45, longitude: 5 },
  });
  await send('MapView', 'onPress', JSON.stringify(pointFeature({ lat: 1, lon: 2 })));
  await send('MapView', 'onLongPress', pointFeature({ lat: 3, lon: 181 }));
  await send('MapView', 'onCameraChanged', {
    properties: { center: [5, 45], zoom: 9, heading: 30, pitch: 0 },
    gestures: { isGestureActive: true },
  });

  expect(surface.onLoad).toHaveBeenCalledTimes(1);
  expect(surface.onPress.mock.calls).toEqual([
    [HERE, ['heron']],
    [{ lat: 1, lon: 2 }, []],
  ]);
  expect(surface.onLongPress).toHaveBeenCalledWith({ lat: 3, lon: -179 });
  expect(surface.onPoseChange).toHaveBeenCalledWith({ ...POSE, zoom: 9, bearing: 30 }, true);
});

test('on iOS a lost tile is a gap, and a source that is refused is a failure', async () => {
  const { onGap, onFail } = await show();
  const report = (error) => send('MapView', 'onMapChange', error, 'MapLoadingError');
  await report({ error: 'Failed to load tile', sourceId: 'composite', tileId: 'x:1 y:2 z:3' });
  expect([onGap.mock.calls.length, onFail.mock.calls.length]).toEqual([1, 0]);
  await report({ error: 'HTTP status code 401', sourceId: 'composite' });
  expect([onGap.mock.calls.length, onFail.mock.calls.length]).toEqual([1, 1]);
});

test.each([
  ['a wrong token fails at once', async () => ({ status: 401 }), 1],
  ['a good token does not fail', async () => ({ status: 200 }), 0],
  [
    'no signal does not fail, since the map may be downloaded',
    () => Promise.reject(new Error('No network')),
    0,
  ],
])('on Android %s', async (_, answer, failures) => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  global.fetch = jest.fn(answer);
  const { onFail } = await mount();
  platform.restore();
  expect(fetch.mock.lastCall[0]).toMatch(/\/v4\/mapbox\.mapbox-streets-v8,.*\.json\?access_token=pk\.test$/);
  expect(onFail).toHaveBeenCalledTimes(failures);
});

test('iOS asks for a new map after the background, but not after a system dialog', async () => {
  const { onStale } = await show();
  const [, changeTo] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'active'].forEach(changeTo);
  expect(onStale).not.toHaveBeenCalled();
  ['inactive', 'background', 'active'].forEach(changeTo);
  expect(onStale).toHaveBeenCalledTimes(1);
});
