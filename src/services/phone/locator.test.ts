import { getCurrentPositionAsync, watchPositionAsync } from 'expo-location';
import { phoneLocator } from './locator';

const mockRemove = jest.fn();
jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
  watchPositionAsync: jest.fn(async () => ({ remove: mockRemove })),
}));

test('a watch that iOS has ended starts again, until it is stopped', async () => {
  jest.useFakeTimers();
  const onPosition = jest.fn();
  const wait = () => jest.advanceTimersByTimeAsync(15_000);
  const fail = () => watchPositionAsync.mock.lastCall[2]('Location services are disabled');

  const stop = phoneLocator.watchPosition(onPosition);
  await wait();
  fail();
  await wait();
  watchPositionAsync.mock.calls[1][1]({ coords: { latitude: 45, longitude: 5 } });
  expect(onPosition).toHaveBeenCalledWith({ lat: 45, lon: 5 });

  fail();
  stop();
  await wait();
  expect([watchPositionAsync.mock.calls.length, mockRemove.mock.calls.length]).toEqual([2, 2]);
});

test('a fix comes from the GPS when Android’s offer of network location is declined', async () => {
  getCurrentPositionAsync.mockImplementation(async ({ mayShowUserSettingsDialog = true }) => {
    if (mayShowUserSettingsDialog)
      throw new Error('Location request failed due to unsatisfied device settings');
    return { coords: { latitude: 45, longitude: 5 } };
  });
  expect(await phoneLocator.freshFix()).toEqual({ lat: 45, lon: 5 });
});
