import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { ServicesContext } from '@/services/context';
import { useQuestion } from '@/store/question';
import { CragMiniMap } from './CragMiniMap';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  default: { View: 'View', createAnimatedComponent: (component) => component },
  useReducedMotion: () => true,
}));
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');
jest.mock('@/store/connection', () => ({ useIsOffline: () => false }));
jest.mock('@/store/standing', () => ({ useUnits: () => 'metric' }));

const Surface = jest.fn(() => null);
const surface = () => Surface.mock.lastCall[0];
const press = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));

async function show(id, packs) {
  render(
    <ServicesContext value={{ map: { Surface, packs } }}>
      <CragMiniMap crag={{ id, name: 'Owl & Otter (East)', lat: 45, lon: 5 }} />
    </ServicesContext>,
  );
  await act(async () => {});
}

beforeEach(() => jest.useFakeTimers());

test('a map that never loads, as on a signal that hangs, offers Retry', async () => {
  await show('silent');
  act(() => jest.advanceTimersByTime(15_000));
  expect(screen.getByText('Map did not load')).toBeOnTheScreen();

  await press('Retry');
  act(() => surface().onLoad());
  act(() => jest.advanceTimersByTime(15_000));
  expect(screen.queryByText('Map did not load')).toBeNull();
});

test('tiles that fail after the first load bring a notice, until the camera leaves them', async () => {
  await show('patchy');
  act(() => surface().onLoad());
  act(() => surface().onGap());
  expect(screen.getByText('Map partly missing')).toBeOnTheScreen();
  act(() => surface().onPoseChange({ ...surface().initialPose, centre: { lat: 46, lon: 5 } }, true));
  expect(screen.queryByText('Map partly missing')).toBeNull();
});

test('a surface without packs offers no download', async () => {
  await show('plain');
  expect(screen.queryByText('Download the map')).toBeNull();
});

test('a download shows its size and progress, outlives its page, and can be retried and deleted', async () => {
  let fail;
  const packs = {
    list: async () => [],
    download: jest.fn(() => new Promise((_, reject) => (fail = reject))),
    remove: jest.fn(async () => {}),
  };
  const report = (progress) => act(() => packs.download.mock.lastCall[2](progress));

  await show('owl', packs);
  await press(/Download the map/);
  await act(async () => fail(new Error('No connection')));
  await press('Retry');
  report({ fraction: 0.25, bytes: 4_200_000 });

  screen.unmount();
  await show('owl', packs);
  expect(screen.getByText('4.2 MB so far')).toBeOnTheScreen();
  expect(screen.getByLabelText('Map download')).toHaveAccessibilityValue({ now: 25 });

  report({ fraction: 1, bytes: 17_000_000 });
  expect(screen.getByText('17.0 MB · 3 km around the crag')).toBeOnTheScreen();

  await press('Delete the map');
  await act(async () => useQuestion.getState().open.answer(true));
  expect(packs.remove).toHaveBeenCalledWith('owl');
  expect(screen.getByText('Download the map')).toBeOnTheScreen();
});

test('a download that the last launch left unfinished can be retried', async () => {
  await show('kiln', { list: async () => [{ id: 'kiln', fraction: 0.5, bytes: 1 }] });
  expect(screen.getByText('The download stopped')).toBeOnTheScreen();
});

test('Directions opens each platform’s own maps app', async () => {
  Linking.openURL.mockResolvedValue();
  await show('way');
  await press(/Directions/);
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://maps.apple.com/?daddr=45.000000,5.000000');

  jest.spyOn(Platform, 'select').mockImplementationOnce(({ android }) => android);
  await press(/Directions/);
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'geo:45.000000,5.000000?q=45.000000,5.000000(Owl%20%26%20Otter%20East)',
  );
});
