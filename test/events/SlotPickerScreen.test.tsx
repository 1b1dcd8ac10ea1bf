import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SlotPickerScreen } from '@/screens/events/SlotPickerScreen';
import { buildEvent, NOW } from '@test/factories/events';
import { buildPage } from '@test/factories/pages';
import { buildSlot } from '@test/factories/sessions';
import { fakeApi } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

import { pressButton } from './renderEventDetail';

const event = buildEvent({
  sessions: [
    buildSlot('Ana', '16:00', '16:10'),
    buildSlot('Ben', '16:00', '16:10'),
    buildSlot('Ana', '16:15', '16:25', 0),
    buildSlot('Ben', '16:15', '16:25'),
  ],
});

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  fakeApi.respond('get', '/events/{event_id}', event);
  fakeApi.respond('get', '/registrations', buildPage([]));
  await renderScreen(<SlotPickerScreen route={{ params: { eventId: event.id } }} />);
  fireEvent.press(await screen.findByRole('checkbox', { name: '16:00 to 16:10' }));
});

test('marks a taken slot', () => {
  expect(screen.getByRole('checkbox', { name: '16:15, Taken' })).toBeDisabled();
});

test('marks a clashing slot with the other host', async () => {
  await pressButton(/^Ben/);

  expect(screen.getByRole('checkbox', { name: '16:00, Clashes with Ana' })).toBeDisabled();
});

test('a retry after losing a slot sends only the other choices', async () => {
  await pressButton(/^Ben/);
  fireEvent.press(screen.getByRole('checkbox', { name: '16:15 to 16:25' }));
  fakeApi.fail('post', '/registrations', {
    status: 409,
    error: 'session_full',
    details: { sessionIds: ['Ana 16:00'] },
  });
  await pressButton('Confirm registration');
  await screen.findByText(/Your other choices are kept/);

  await pressButton('Confirm registration');

  await waitFor(() =>
    expect(fakeApi.getRequests('post', '/registrations')[1]?.body).toEqual({
      eventId: event.id,
      sessionIds: ['Ben 16:15'],
    }),
  );
});
