import { fireEvent, screen } from '@testing-library/react-native';

import type { Registration } from '@/api/registrations';
import { MyEventsScreen } from '@/screens/tickets/MyEventsScreen';
import { buildEvent, NOW } from '@test/factories/events';
import { buildPage } from '@test/factories/pages';
import { buildRegistration } from '@test/factories/registrations';
import { fakeApi } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

function renderMyEvents(...registrations: Registration[]) {
  jest.useFakeTimers({ now: NOW });
  fakeApi.respond('get', '/registrations', buildPage(registrations));
  return renderScreen(<MyEventsScreen />);
}

test('a seat opens its ticket', async () => {
  const { onNavigate } = await renderMyEvents(buildRegistration());

  fireEvent.press(await screen.findByRole('button', { name: /^My ticket/ }));

  expect(onNavigate).toHaveBeenCalledWith('Ticket', { registrationId: 'registration-1' });
});

test('a waitlist entry shows its position and no ticket', async () => {
  await renderMyEvents(
    buildRegistration({ status: 'waitlisted', waitlistPosition: 2, ticketCode: null }),
  );

  expect(await screen.findByText('Waitlist · 2nd in line')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^My ticket/ })).toBeNull();
});

test('a past event offers its certificate', async () => {
  const event = buildEvent({ status: 'completed' });
  await renderMyEvents(
    buildRegistration({ event, status: 'checked_in', certificateId: 'certificate-1' }),
  );

  fireEvent.press(await screen.findByRole('tab', { name: 'Past · 1' }));

  expect(
    screen.getByRole('button', { name: `Download certificate: ${event.title}` }),
  ).toBeOnTheScreen();
});

test('an empty list leads to the events', async () => {
  const { onNavigate } = await renderMyEvents();

  fireEvent.press(await screen.findByRole('button', { name: 'Browse events' }));

  expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Events' });
});
