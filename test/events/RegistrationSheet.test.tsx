import { act, fireEvent, screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { buildEvent, NOW } from '@test/factories/events';
import { buildPage } from '@test/factories/pages';
import { buildRegistration } from '@test/factories/registrations';
import { buildTimedSession } from '@test/factories/sessions';
import { fakeApi } from '@test/support/environment';

import { pressButton, renderEventDetail } from './renderEventDetail';

const sessions = [
  buildTimedSession('Heats', '15:00', '15:30'),
  buildTimedSession('Judges', '15:33', '16:00'),
  buildTimedSession('Tour', '17:00', '17:30', { capacity: 6, seatsLeft: 0 }),
];

beforeEach(() => void jest.useFakeTimers({ now: NOW }));

function getSessionCheckbox(name: RegExp) {
  return screen.getByRole('checkbox', { name });
}

test('the new ticket is available even if the next refresh fails', async () => {
  const { onNavigate } = await renderEventDetail(buildEvent());
  await pressButton('Register');
  fakeApi.respond('post', '/registrations', buildRegistration());
  fakeApi.disconnect('get', '/registrations');

  await pressButton('Confirm registration');
  await pressButton('View ticket');

  expect(onNavigate).toHaveBeenCalledWith('Ticket', { registrationId: 'registration-1' });
});

test('losing the last seat ends on the waitlist with the position', async () => {
  const registration = buildRegistration({
    status: 'waitlisted',
    waitlistPosition: 2,
    ticketCode: null,
  });
  await renderEventDetail(buildEvent());
  await pressButton('Register');
  fakeApi.respond('post', '/registrations', registration);
  fakeApi.respond('get', '/registrations', buildPage([registration]));

  await pressButton('Confirm registration');

  expect(await screen.findByText(/^You’re 2nd in line\. If a seat opens/)).toBeOnTheScreen();
});

test('already_registered after a timeout shows the registration', async () => {
  await renderEventDetail(buildEvent());
  await pressButton('Register');
  fakeApi.stall('post', '/registrations');
  await pressButton('Confirm registration');
  await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 1000));
  fakeApi.fail('post', '/registrations', { status: 409, error: 'already_registered' });
  fakeApi.respond('get', '/registrations', buildPage([buildRegistration()]));

  await pressButton('Confirm registration');

  expect(await screen.findByRole('heading', { name: 'You’re registered' })).toBeOnTheScreen();
});

test('an overlap is explained and blocks confirming', async () => {
  await renderEventDetail(buildEvent({ sessions }));
  await pressButton('Register');

  fireEvent.press(getSessionCheckbox(/Heats/));
  fireEvent.press(getSessionCheckbox(/Judges/));

  expect(screen.getByRole('alert')).toHaveTextContent(/Sessions overlap.*3 minutes after Heats/);
  expect(screen.getByRole('button', { name: 'Confirm registration' })).toBeDisabled();
});

test('a full session cannot be chosen', async () => {
  await renderEventDetail(buildEvent({ sessions }));

  await pressButton('Register');

  expect(getSessionCheckbox(/Tour/)).toBeDisabled();
});

test('a waitlist entry may name a full session', async () => {
  await renderEventDetail(buildEvent({ sessions, seatsLeft: 0 }));

  await pressButton('Join waitlist');

  expect(getSessionCheckbox(/Tour/)).toBeEnabled();
});

test('the holder of a full session’s seat can select it again', async () => {
  const event = buildEvent({ sessions });
  await renderEventDetail(event, {
    registrations: [buildRegistration({ event, sessions: sessions.slice(2) })],
  });
  await pressButton('Change sessions');

  fireEvent.press(getSessionCheckbox(/Tour/));

  expect(getSessionCheckbox(/Tour/)).toBeEnabled();
});
