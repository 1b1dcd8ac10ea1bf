import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { Registration } from '@/api/registrations';
import { SlotPickerScreen } from '@/screens/events/SlotPickerScreen';
import { buildEvent, NOW } from '@test/factories/events';
import { buildPage } from '@test/factories/pages';
import { buildRegistration } from '@test/factories/registrations';
import { buildSlot } from '@test/factories/sessions';
import { fakeApi } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

import { pressButton } from './renderEventDetail';

const anaFirst = buildSlot('Ana', '16:00', '16:10');
const benSecond = buildSlot('Ben', '16:15', '16:25');
const anaLast = buildSlot('Ana', '16:30', '16:40');
const event = buildEvent({
  sessions: [
    anaFirst,
    buildSlot('Ben', '16:00', '16:10'),
    buildSlot('Ana', '16:15', '16:25', 0),
    benSecond,
    anaLast,
  ],
});

async function renderSlotPicker(registrations: Registration[] = []) {
  jest.useFakeTimers({ now: NOW });
  fakeApi.respond('get', '/events/{event_id}', event);
  fakeApi.respond('get', '/registrations', buildPage(registrations));
  await renderScreen(<SlotPickerScreen route={{ params: { eventId: event.id } }} />);
  await screen.findByLabelText('Times with Ana');
}

function getSlot(hostName: string, name: string) {
  return within(screen.getByLabelText(`Times with ${hostName}`)).getByRole('checkbox', { name });
}

function buildSessionFullError(sessionId: string) {
  return { status: 409, error: 'session_full', details: { sessionIds: [sessionId] } };
}

test('marks a taken slot', async () => {
  await renderSlotPicker();

  expect(getSlot('Ana', '16:15, Taken')).toBeDisabled();
});

test('marks a clashing slot with the other host', async () => {
  await renderSlotPicker();
  fireEvent.press(getSlot('Ana', '16:00 to 16:10'));

  await pressButton(/^Ben/);

  expect(getSlot('Ben', '16:00, Clashes with Ana')).toBeDisabled();
});

test('expanding a host leaves the others expanded', async () => {
  await renderSlotPicker();

  await pressButton(/^Ben/);

  expect(getSlot('Ana', '16:00 to 16:10')).toBeOnTheScreen();
});

test('a retry after losing a slot sends only the other choices', async () => {
  await renderSlotPicker();
  fireEvent.press(getSlot('Ana', '16:00 to 16:10'));
  await pressButton(/^Ben/);
  fireEvent.press(getSlot('Ben', '16:15 to 16:25'));
  fakeApi.fail('post', '/registrations', buildSessionFullError(anaFirst.id));
  await pressButton('Confirm registration');
  await screen.findByText(/Your other choices are kept/);

  await pressButton('Confirm registration');

  await waitFor(() =>
    expect(fakeApi.getRequests('post', '/registrations')[1]?.body).toEqual({
      eventId: event.id,
      sessionIds: [benSecond.id],
    }),
  );
});

test('a move to a slot that was just taken selects the booked slot again', async () => {
  await renderSlotPicker([buildRegistration({ event, sessions: [anaFirst, benSecond] })]);
  fireEvent.press(getSlot('Ana', '16:30 to 16:40'));
  fakeApi.fail('patch', '/registrations/{registration_id}', buildSessionFullError(anaLast.id));

  await pressButton('Save changes');

  await screen.findByText('Someone just took this');
  expect(getSlot('Ana', '16:00 to 16:10')).toBeChecked();
});
