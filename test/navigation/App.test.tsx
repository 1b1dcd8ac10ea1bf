import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { api } from '@/api/client';
import { buildStaffUser } from '@test/factories/users';
import { fakeApi, setOnline, terminateApp } from '@test/support/environment';
import { renderApp } from '@test/support/renderApp';

jest.mock('@/navigation/areas', () => require('./fixtureAreas'));
jest.mock('@/navigation/areas/auth', () => require('./fixtureAreas'));

test('without a session the app shows the signed-out screens', async () => {
  await renderApp({ user: null });

  expect(await screen.findByText('Signed out')).toBeOnTheScreen();
});

test('a student does not see the staff tab', async () => {
  await renderApp();

  await screen.findByRole('tab', { name: 'Events' });
  expect(screen.queryByRole('tab', { name: 'Organize' })).toBeNull();
});

test('staff see the staff tab', async () => {
  await renderApp({ user: buildStaffUser() });

  expect(await screen.findByRole('tab', { name: 'Organize' })).toBeOnTheScreen();
});

test('a cold start draws the cached user before any request returns', async () => {
  const { device } = await renderApp();
  await terminateApp();
  fakeApi.stall('get', '/me');

  await renderApp({ user: null, device });

  expect(await screen.findByText('Hello, Maya Okafor')).toBeOnTheScreen();
});

test('an offline start without a cached user continues on reconnection', async () => {
  const { device } = await renderApp();
  await terminateApp();
  await AsyncStorage.clear();
  setOnline(false);
  await renderApp({ user: null, device });
  await screen.findByText('Couldn’t load your account');

  setOnline(true);

  expect(await screen.findByText('Hello, Maya Okafor')).toBeOnTheScreen();
});

test('a 401 returns to the signed-out screens', async () => {
  await renderApp();
  await screen.findByText('Hello, Maya Okafor');
  fakeApi.fail('get', '/venues', { status: 401 });

  await act(() => api.get('/venues').catch(() => null));

  expect(await screen.findByText('Signed out')).toBeOnTheScreen();
});

test('a deep link opens its screen with its parameters', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('belltower://events/event-7');

  await renderApp();

  expect(await screen.findByText('Event event-7')).toBeOnTheScreen();
});

test('the sign-in redirect opens no screen', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('belltower://auth?code=c&state=s');

  await renderApp();

  expect(await screen.findByText('Hello, Maya Okafor')).toBeOnTheScreen();
});

test('opening a tab from a stacked screen closes that screen', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('belltower://events/event-7');
  await renderApp();

  await userEvent.press(await screen.findByRole('button', { name: 'Show on map' }));

  expect(await screen.findByText('Venue venue-1')).toBeOnTheScreen();
  expect(screen.queryByText('Event event-7', { includeHiddenElements: true })).toBeNull();
});
