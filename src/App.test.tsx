import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Linking, TextInput } from 'react-native';
import { memoryPhotoCopies, memoryStorage } from '../tests/support/device';
import { App } from './App';
import stored from './services/storage/sample-v1.json';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));
// Its jestSetup leaves FlashList undefined in 2.0.2, so only the measuring is stood in for.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));
// The preset does not transform .mjs, so these load their CommonJS builds.
jest.mock('d3-shape', () => jest.requireActual('../node_modules/d3-shape/dist/d3-shape.js'));
jest.mock('d3-path', () => jest.requireActual('../node_modules/d3-path/dist/d3-path.js'));
jest.mock('expo-linking', () => ({ createURL: (path) => `cragling://${path}` }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('firebase/auth', () => ({ onAuthStateChanged: () => () => {} }));
jest.mock('firebase/functions', () => ({}));
// With no signal, queries are built and listened to, and nothing ever answers.
jest.mock('firebase/firestore', () => new Proxy({}, { get: () => () => () => {} }));

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T12:00') }));

const silent = () => () => {};

const phoneWithNoSignal = () => ({
  firebase: () => ({ auth: { authStateReady: () => new Promise(() => {}) } }),
  storage: memoryStorage(new Map(Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]))),
  network: { watch: (report) => (report(false), () => {}) },
  locator: { requestPermission: async () => false },
  map: { Surface: () => null },
  push: { onMessage: silent },
  media: null,
  photoCopies: memoryPhotoCopies(),
  interceptBack: silent,
  SheetInput: TextInput,
});

async function press(role, name) {
  await userEvent.press(screen.getByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

/** A phone cannot draw text that lies outside a <Text>. */
const bareTextIn = ({ type, children }) =>
  (children ?? []).flatMap((child) => {
    if (typeof child !== 'string') return bareTextIn(child);
    return type === 'Text' ? [] : [child];
  });

const bareText = () => [screen.toJSON()].flat().flatMap(bareTextIn);

function expectToSee(...texts) {
  expect(bareText()).toEqual([]);
  expect(texts.filter((text) => screen.queryAllByText(text).length === 0)).toEqual([]);
}

// Every other test of a whole screen runs in a browser, which forgives much that a phone does not.
test('with no signal, a climber visits every tab, a crag and a route, and logs an ascent', async () => {
  const errors = jest.spyOn(console, 'error');
  const services = phoneWithNoSignal();
  render(<App services={services} />);
  await screen.findByText('Grey Heron');
  expectToSee('near Heron Buttress', 'Morning Tide', '5 pending');

  await press('tab', 'Crew');
  expectToSee('No connection');
  await press('tab', 'Challenges');
  expectToSee('Scan a QR code');
  await press('tab', 'Character');
  expectToSee('Rosa', 'Level 3', '280 / 450 XP');

  await press('tab', 'Climb');
  await press('radio', 'Crags');
  await press('button', /2 routes/);
  expectToSee('Main Wall', 'Morning Tide');
  await press('button', 'Grey Heron');
  expectToSee('Crimps to a ledge.', 'Onsight · 18 May 2025');

  await press('button', 'Log ascent');
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Dry at last');
  await press('button', /Save ascent/);
  expectToSee('Logged Grey Heron', '+95 XP', 'Redpoint · Today');
  expect(screen.queryByText('Save ascent')).toBeNull();
  expect([...services.storage.entries.values()]).toContainEqual(expect.stringContaining('Dry at last'));

  await press('button', 'Back');
  await press('button', 'Back');
  await press('tab', 'Logbook');
  expectToSee('6 pending', 'Today · Heron Buttress', '“Dry at last”');
  await press('tab', 'Character');
  expectToSee('375 / 450 XP');

  expect(errors).not.toHaveBeenCalled();
});

test('a launch into Crags shows the stored cards before Firebase is started or the navigator is built', async () => {
  const services = phoneWithNoSignal();
  const firebase = jest.spyOn(services, 'firebase');
  await services.storage.multiRemove(['cragling/v1/users/rosa/choices/filters']);
  render(<App services={services} />);
  await act(async () => {});
  // In the grade system that a change still waiting in the queue has chosen.
  expect(screen.getByTestId('crag-outline', { includeHiddenElements: true })).toHaveTextContent(
    'Heron Buttress0.0 km5.10a–5.11d · 2 routes',
  );
  expect(bareText()).toEqual([]);
  expect(screen.queryAllByRole('tab')).toEqual([]);
  expect(firebase).not.toHaveBeenCalled();

  await screen.findByTestId('crag-card');
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(screen.queryByTestId('opening', { includeHiddenElements: true })).toBeNull();
  expect(firebase).toHaveBeenCalled();
});

test('until a profile has arrived, no stand-in is shown as the user’s own or can be edited', async () => {
  const services = phoneWithNoSignal();
  await services.storage.multiRemove(['cragling/v1/users/rosa/profile']);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('cragling://character/look');
  render(<App services={services} />);
  await screen.findByText('Edit look');
  expectToSee('Your climber will appear as soon as you are back online.');
  expect(screen.queryByText('Save')).toBeNull();

  await press('button', 'Back');
  await press('tab', 'Character');
  await press('button', 'Settings');
  expectToSee('Your profile and preferences arrive as soon as you have a signal.', 'Sign out');
  expect(screen.queryByText('Edit name and look')).toBeNull();
});
