import * as Location from 'expo-location';

import { location } from '@/device/expo/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const native = Location as unknown as Record<keyof typeof Location, jest.Mock>;
const COORDINATE = { latitude: 40.7, longitude: -74 };
const POSITION = { coords: { ...COORDINATE, accuracy: 5 } };

it.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('maps status=%s with canAskAgain=%s to %s', async (status, canAskAgain, expected) => {
  native.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });

  expect(await location.getPermission()).toBe(expected);
});

it('returns the current coordinate', async () => {
  native.getCurrentPositionAsync.mockResolvedValue(POSITION);

  expect(await location.getCurrentPosition()).toEqual(COORDINATE);
});

it('returns null when location services are off', async () => {
  native.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.getCurrentPosition()).toBeNull();
});

it('reports watched positions until unsubscribed', () => {
  native.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
  const listener = jest.fn();
  const unsubscribe = location.watchPosition(listener);
  const emitPosition = native.watchPositionAsync.mock.lastCall[1];

  emitPosition(POSITION);
  unsubscribe();
  emitPosition(POSITION);

  expect(listener.mock.calls).toEqual([[COORDINATE]]);
});

it('removes a native subscription that starts after unsubscribing', async () => {
  jest.useFakeTimers();
  const remove = jest.fn();
  native.watchPositionAsync.mockResolvedValue({ remove });

  location.watchPosition(jest.fn())();
  await jest.runAllTimersAsync();

  expect(remove).toHaveBeenCalled();
});
