import { act, fireEvent, screen } from '@testing-library/react-native';

import { EventsScreen } from '@/screens/events/EventsScreen';
import { buildCategory, buildEvent, buildEventSession, NOW } from '@test/factories/events';
import { buildPage } from '@test/factories/pages';
import { buildRegistration } from '@test/factories/registrations';
import { fakeApi, setOnline } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

const workshop = buildCategory({ id: 'category-2', name: 'Workshop' });
const robotics = buildEvent();
const chemistry = buildEvent({
  id: 'event-2',
  title: 'Café Chemistry',
  category: workshop,
  seatsLeft: 0,
  sessions: [buildEventSession({ startAt: '2027-01-13T04:00:00Z', endAt: '2027-01-13T04:30:00Z' })],
});

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  fakeApi.respond('get', '/events', ({ query }) =>
    query.cursor ? buildPage([chemistry]) : buildPage([robotics], 'next'),
  );
  fakeApi.respond('get', '/categories', buildPage([buildCategory(), workshop]));
  fakeApi.respond('get', '/registrations', buildPage([buildRegistration()]));
});

async function renderEvents() {
  const result = await renderScreen(<EventsScreen />);
  await screen.findByRole('button', { name: /^Café Chemistry/ });
  return result;
}

test('groups every page by the date at the school', async () => {
  await renderEvents();

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
});

test('a card shows the seats left beside the user’s status', async () => {
  await renderEvents();

  expect(
    screen.getByRole('button', { name: /Robotics.*18 seats left, Registered$/ }),
  ).toBeOnTheScreen();
});

test('a card opens its event', async () => {
  const { onNavigate } = await renderEvents();

  fireEvent.press(screen.getByRole('button', { name: /^Café Chemistry/ }));

  expect(onNavigate).toHaveBeenCalledWith('EventDetail', { eventId: 'event-2' });
});

test('the category filter works offline', async () => {
  await renderEvents();
  setOnline(false);

  fireEvent.press(screen.getByRole('radio', { name: 'Workshop' }));

  expect(screen.queryByRole('button', { name: /Robotics/ })).toBeNull();
  expect(screen.getByRole('button', { name: /^Café Chemistry/ })).toBeOnTheScreen();
});

test('a search without matches offers to clear the filters', async () => {
  await renderEvents();
  fireEvent.changeText(screen.getByLabelText('Search events'), 'swimming');

  fireEvent.press(screen.getByRole('button', { name: 'Clear filters' }));

  expect(screen.getByRole('button', { name: /Robotics/ })).toBeOnTheScreen();
});

test('an event that has started is marked "On now"', async () => {
  jest.setSystemTime(new Date(robotics.startAt!));

  await renderEvents();

  expect(screen.getByRole('button', { name: /Robotics Final, On now/ })).toBeOnTheScreen();
});

test('an event leaves the open list when it ends', async () => {
  await renderEvents();

  jest.setSystemTime(new Date(robotics.endAt!));
  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.queryByRole('button', { name: /Robotics/ })).toBeNull();
});

test('a failed load can be retried', async () => {
  fakeApi.fail('get', '/events');
  await renderScreen(<EventsScreen />);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  fakeApi.respond('get', '/events', buildPage([]));

  fireEvent.press(retryButton);

  expect(await screen.findByRole('heading', { name: 'No upcoming events' })).toBeOnTheScreen();
});
