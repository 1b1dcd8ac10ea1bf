import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NOW } from '@test/factories/events';
import { buildPage } from '@test/factories/pages';
import { buildRoster, buildRosterEntry, buildRosterEvent, TICKET } from '@test/factories/rosters';
import { fakeApi, setOnline } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

import { AttendeesScreen } from '@/screens/checkin/AttendeesScreen';

import { listSentBatches, respondToSync, route, staff } from './support';

const ARRIVED = buildRosterEntry({
  id: 'liam',
  name: 'Liam Chen',
  emailLocalPart: 'liam',
  status: 'checked_in',
  checkedInAt: '2027-01-11T16:45:00Z',
});
const entries = [ARRIVED, buildRosterEntry()];
const CHECK_IN_MAYA = 'Check in Maya Okafor, Student · maya.okafor';

async function renderAttendees(roster = buildRoster({ entries })) {
  fakeApi.respond('get', '/events/{event_id}/roster', roster);
  const result = await renderScreen(<AttendeesScreen route={route} />, { user: staff });
  await screen.findByText(/arrived$/);
  return result;
}

async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  respondToSync();
});

test('a status filter lists only its attendees', async () => {
  await renderAttendees();

  await press('Checked in · 1', 'radio');

  expect(screen.getByText('Liam Chen')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Okafor')).toBeNull();
});

test('a search without matches offers to show everyone', async () => {
  await renderAttendees();
  fireEvent.changeText(screen.getByLabelText('Search attendees'), 'zzz');

  await press('Show everyone');

  expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
});

test('a search shows its first matches until all are requested', async () => {
  const namesakes = Array.from({ length: 7 }, (_, index) =>
    buildRosterEntry({ id: `maya-${index}` }),
  );
  await renderAttendees(buildRoster({ entries: namesakes }));
  fireEvent.changeText(screen.getByLabelText('Search attendees'), 'maya');
  expect(screen.getAllByText('Maya Okafor')).toHaveLength(6);

  await press('Show all 7');

  expect(screen.getAllByText('Maya Okafor')).toHaveLength(7);
});

test('an event without registrations says so', async () => {
  await renderAttendees(buildRoster({ entries: [] }));

  expect(screen.getByText('No one has registered')).toBeOnTheScreen();
});

test('a manual check-in works offline and is marked as unsynced', async () => {
  await renderAttendees();
  setOnline(false);

  await press(CHECK_IN_MAYA);

  expect(await screen.findByText('2 of 2 arrived')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});

test('a check-in after the event is sent as a correction', async () => {
  const event = buildRosterEvent({
    status: 'completed',
    startAt: '2027-01-10T15:00:00Z',
    endAt: '2027-01-10T16:00:00Z',
  });
  await renderAttendees(buildRoster({ event, entries: [buildRosterEntry({ status: 'no_show' })] }));

  await press(CHECK_IN_MAYA);

  await waitFor(() =>
    expect(listSentBatches()).toMatchObject([[{ isCorrection: true, isUndo: false }]]),
  );
});

test('nobody can be checked in before check-in opens', async () => {
  await renderAttendees(
    buildRoster({ event: buildRosterEvent({ startAt: '2027-01-11T18:30:00Z' }) }),
  );

  expect(screen.queryByRole('button', { name: CHECK_IN_MAYA })).toBeNull();
});

test('undo restores the registration', async () => {
  await renderAttendees();
  await press(/^Liam Chen/);

  await press('Undo check-in');

  expect(await screen.findByRole('radio', { name: 'Registered · 2' })).toBeOnTheScreen();
});

test('a failed completion mark is shown and the switch stays off', async () => {
  fakeApi.disconnect('put', '/registrations/{registration_id}/completion');
  await renderAttendees(
    buildRoster({ entries, event: buildRosterEvent({ certificateType: 'completion' }) }),
  );
  await press(/^Liam Chen/);

  await press(/Marked complete/, 'switch');

  expect(await screen.findByText(/can’t reach Belltower/)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('marking everyone complete asks first and reports the count', async () => {
  fakeApi.respond('post', '/events/{event_id}/completions', { markedCount: 1 });
  await renderAttendees(
    buildRoster({ entries, event: buildRosterEvent({ certificateType: 'completion' }) }),
  );

  await press('Mark all complete');
  await press('Mark 1 complete');

  expect(await screen.findByText('1 marked complete')).toBeOnTheScreen();
});

test('a walk-in at a full event is refused in plain words', async () => {
  const candidate = {
    id: 'ana',
    name: 'Ana Núñez',
    email: 'ana@northfield.example',
    role: 'student',
    registrationStatus: null,
  } as const;
  fakeApi.respond('get', '/events/{event_id}/walk-in-candidates', buildPage([candidate]));
  fakeApi.fail('post', '/events/{event_id}/walk-ins', { status: 409, error: 'event_full' });
  await renderAttendees();
  await press('Add walk-in');

  await press('Add Ana Núñez, Student · ana');

  expect(await screen.findByText(/The event is full/)).toBeOnTheScreen();
});

test('a dismissed conflict disappears', async () => {
  const conflict = {
    registrationId: TICKET.registrationId,
    userId: 'maya',
    outcome: 'not_registered',
    scannedAt: NOW.toISOString(),
    scannedByName: 'Priya Raman',
  } as const;
  await renderAttendees(buildRoster({ conflicts: [conflict] }));
  fakeApi.respond('delete', '/registrations/{registration_id}/conflicts', undefined);
  fakeApi.respond('get', '/events/{event_id}/roster', buildRoster());
  await press('Review');

  await press('Dismiss the conflict for Maya Okafor');

  await waitFor(() => expect(screen.queryByText('1 sync conflict')).toBeNull());
});

test('the CSV follows the status filter and opens the share sheet', async () => {
  const { device } = await renderAttendees();
  await press('Checked in · 1', 'radio');
  await press('Export and print');

  await press(/Export CSV/);

  await waitFor(() => expect(device.files.shareFile).toHaveBeenCalled());
  expect(device.files.downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({ path: `/events/${TICKET.eventId}/attendees.csv?status=checked_in` }),
  );
});

test.each([
  ['participation', 1],
  ['none', 0],
] as const)(
  'an event with certificate type %s has %i issue button',
  async (certificateType, expectedCount) => {
    await renderAttendees(buildRoster({ event: buildRosterEvent({ certificateType }) }));

    expect(screen.queryAllByRole('button', { name: 'Issue certificates' })).toHaveLength(
      expectedCount,
    );
  },
);
