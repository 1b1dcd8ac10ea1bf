import { buildEvent, buildVenue, NOW } from '@test/factories/events';
import { buildPage } from '@test/factories/pages';
import { buildStaffUser } from '@test/factories/users';
import { createFakeDeviceServices } from '@test/fakes/device';
import { fakeApi } from '@test/support/environment';
import { renderScreen, type RenderOptions } from '@test/support/renderScreen';
import { pressButton } from '@test/support/userActions';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import type { VenueScheduleEntry } from '@/api/venues';
import { MapScreen } from '@/screens/map/MapScreen';

const AUDITORIUM = buildVenue();
const STUDIO = buildVenue({ id: 'venue-2', name: 'Art Studio', floor: '1' });
const FIELD = buildVenue({
  id: 'venue-3',
  name: 'North Field',
  building: '',
  floor: '',
  lat: 42.702,
});
const USER_POSITION = { latitude: 42.701, longitude: -72.45 };

function buildEntry(title: string, overrides: Partial<VenueScheduleEntry> = {}) {
  const times = { startAt: '2027-01-11T20:30:00Z', endAt: '2027-01-11T21:00:00Z' };
  return {
    venueId: AUDITORIUM.id,
    event: buildEvent({ id: title, title }),
    sessionTitles: [],
    ...times,
    ...overrides,
  };
}

function renderMap(venueId?: string, options?: RenderOptions) {
  return renderScreen(<MapScreen route={{ params: { venueId } }} />, options);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  fakeApi.respond('get', '/venues', buildPage([STUDIO, AUDITORIUM, FIELD]));
  fakeApi.respond('get', '/venue-schedule', buildPage([]));
  fakeApi.respond('get', '/campus-plan', { image: null, bounds: null });
});

test('choosing a search result centres its pin', async () => {
  const { device } = await renderMap();
  fireEvent.changeText(await screen.findByLabelText('Search rooms, halls and buildings'), 'studio');

  await pressButton(/Art Studio/);

  expect(device.map.animateToRegion).toHaveBeenLastCalledWith(
    expect.objectContaining({ latitude: STUDIO.lat, longitude: STUDIO.lng }),
    expect.any(Number),
  );
});

test('a search without matches says so', async () => {
  await renderMap();

  fireEvent.changeText(await screen.findByLabelText('Search rooms, halls and buildings'), 'pool');

  expect(await screen.findByText('Nothing matches “pool”')).toBeOnTheScreen();
});

test('a linked venue opens with its directions', async () => {
  await renderMap(AUDITORIUM.id);

  expect(await screen.findByText(AUDITORIUM.notes)).toBeOnTheScreen();
});

test('a link to an unknown venue says so', async () => {
  await renderMap('deleted-venue');

  expect(await screen.findByText('Venue not found')).toBeOnTheScreen();
});

test('the panel lists only today’s events at that venue', async () => {
  const entries = [
    buildEntry('Concert today'),
    buildEntry('Concert tomorrow', { startAt: '2027-01-12T20:30:00Z' }),
    buildEntry('Concert elsewhere', { venueId: FIELD.id }),
  ];
  fakeApi.respond('get', '/venue-schedule', buildPage(entries));
  const { onNavigate } = await renderMap(AUDITORIUM.id);

  await pressButton(/Concert/);

  expect(onNavigate).toHaveBeenCalledWith('EventDetail', { eventId: 'Concert today' });
});

test('a failed schedule is not shown as a day without events', async () => {
  fakeApi.fail('get', '/venue-schedule');

  await renderMap(AUDITORIUM.id);

  expect(await screen.findByText('Couldn’t load today’s events.')).toBeOnTheScreen();
});

test('Android’s back button returns to the rooms, then closes the panel', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const pressBack = () =>
    act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));
  await renderMap();
  await pressButton('Arts Centre, 2 venues');
  await pressButton(/Art Studio/);

  pressBack();
  expect(screen.getByRole('heading', { name: 'Arts Centre' })).toBeOnTheScreen();
  pressBack();

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test('the plan is drawn from the phone’s copy', async () => {
  const bounds = { north: 42.71, south: 42.69, east: -72.44, west: -72.46 };
  fakeApi.respond('get', '/campus-plan', { image: { id: 'image-1', width: 2, height: 1 }, bounds });

  await renderMap();

  await waitFor(() =>
    expect(screen.getByTestId('map-view').props.overlay).toMatchObject({
      imageUri: 'file:///images/campus-plan/image-1',
      bounds,
    }),
  );
});

test('location is requested only when the user asks for it', async () => {
  const device = createFakeDeviceServices();
  Object.assign(device.location, { permissionStatus: 'undetermined', position: USER_POSITION });
  await renderMap(AUDITORIUM.id, { device });
  await screen.findByText(AUDITORIUM.notes);
  expect(device.location.requestPermission).not.toHaveBeenCalled();

  await pressButton('Show my location');

  expect(await screen.findByText('110 m away')).toBeOnTheScreen();
});

test('blocked location offers the settings and draws no position', async () => {
  const device = createFakeDeviceServices();
  Object.assign(device.location, { permissionStatus: 'blocked', position: USER_POSITION });
  await renderMap(undefined, { device });

  await pressButton('Show my location');
  await pressButton('Open settings');

  expect(device.openSystemSettings).toHaveBeenCalled();
  expect(screen.getByTestId('map-view').props.userPosition).toBeNull();
});

test('an admin of a school without venues is led to add them', async () => {
  fakeApi.respond('get', '/venues', buildPage([]));
  const { onNavigate } = await renderMap(undefined, { user: buildStaffUser({ isAdmin: true }) });

  await pressButton('Add venues');

  expect(onNavigate).toHaveBeenCalledWith('AdminVenues', undefined);
});
