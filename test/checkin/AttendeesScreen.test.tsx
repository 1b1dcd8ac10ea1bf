import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NOW } from '@test/factories/events';
import { buildPage } from '@test/factories/pages';
import { buildRoster, buildRosterEntry, buildRosterEvent, TICKET } from '@test/factories/rosters';
import { fakeApi, setOnline } from '@test/support/environment';
import { pressControl } from '@test/support/pressControl';

import { CANDIDATE, CHECK_IN_MAYA, CONFLICT, entries, renderAttendees } from './attendeesSupport';
import { listSentBatches, respondToSync } from './support';

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  respondToSync();
});

test('a status filter lists only its attendees', async () => {
  await renderAttendees();

  await pressControl('Checked in · 1', 'radio');

  expect(screen.getByText('Liam Chen')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Okafor')).toBeNull();
});

test('a search without matches offers to show everyone', async () => {
  await renderAttendees();
  fireEvent.changeText(screen.getByLabelText('Search attendees'), 'zzz');

  await pressControl('Show everyone');

  expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
});

test('a search shows its first matches until all are requested', async () => {
  const namesakes = Array.from({ length: 7 }, (_, index) =>
    buildRosterEntry({ id: `maya-${index}` }),
  );
  await renderAttendees(buildRoster({ entries: namesakes }));
  fireEvent.changeText(screen.getByLabelText('Search attendees'), 'maya');
  expect(screen.getAllByText('Maya Okafor')).toHaveLength(6);

  await pressControl('Show all 7');

  expect(screen.getAllByText('Maya Okafor')).toHaveLength(7);
});

test('focusing the search hides the summary, so that matches stay above the keyboard', async () => {
  await renderAttendees();

  fireEvent(screen.getByLabelText('Search attendees'), 'focus');

  expect(screen.queryByRole('button', { name: 'Scan tickets' })).toBeNull();
});

test('going back from a search lists everyone again', async () => {
  await renderAttendees();
  fireEvent.changeText(screen.getByLabelText('Search attendees'), 'liam');

  await pressControl('Back');

  expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
});

test('before check-in opens, the summary counts registrations', async () => {
  await renderAttendees(
    buildRoster({ event: buildRosterEvent({ startAt: '2027-01-11T18:30:00Z' }) }),
  );

  expect(screen.getByText('1 of 6 registered')).toBeOnTheScreen();
});

test('checking in from the sheet closes it, so that a second tap cannot undo', async () => {
  await renderAttendees();
  await pressControl(/^Maya Okafor/);

  await pressControl('Check in');

  expect(screen.queryByRole('button', { name: 'Undo check-in' })).toBeNull();
});

test('an event without registrations says so', async () => {
  await renderAttendees(buildRoster({ entries: [] }));

  expect(screen.getByText('No one has registered')).toBeOnTheScreen();
});

test('a manual check-in works offline and is marked as unsynced', async () => {
  await renderAttendees();
  setOnline(false);

  await pressControl(CHECK_IN_MAYA);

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

  await pressControl(CHECK_IN_MAYA);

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
  await pressControl(/^Liam Chen/);

  await pressControl('Undo check-in');

  expect(await screen.findByRole('radio', { name: 'Registered · 2' })).toBeOnTheScreen();
});

test('marking everyone complete asks first and reports the count', async () => {
  fakeApi.respond('post', '/events/{event_id}/completions', { markedCount: 1 });
  await renderAttendees(
    buildRoster({ entries, event: buildRosterEvent({ certificateType: 'completion' }) }),
  );

  await pressControl('Mark all complete');
  await pressControl('Mark 1 complete');

  expect(await screen.findByText('1 marked complete')).toBeOnTheScreen();
});

test('a walk-in at a full event is refused in plain words', async () => {
  fakeApi.respond('get', '/events/{event_id}/walk-in-candidates', buildPage([CANDIDATE]));
  fakeApi.fail('post', '/events/{event_id}/walk-ins', { status: 409, error: 'event_full' });
  await renderAttendees();
  await pressControl('Add walk-in');

  await pressControl('Add Ana Núñez, Student · ana');

  expect(await screen.findByText(/The event is full/)).toBeOnTheScreen();
});

test('a dismissed conflict disappears', async () => {
  await renderAttendees(buildRoster({ conflicts: [CONFLICT] }));
  fakeApi.respond('delete', '/registrations/{registration_id}/conflicts', undefined);
  fakeApi.respond('get', '/events/{event_id}/roster', buildRoster());
  await pressControl('Review');

  await pressControl('Dismiss the conflict for Maya Okafor');

  await waitFor(() => expect(screen.queryByText('1 sync conflict')).toBeNull());
});

test('the CSV follows the status filter and opens the share sheet', async () => {
  const { device } = await renderAttendees();
  await pressControl('Checked in · 1', 'radio');
  await pressControl('Export and print');

  await pressControl(/Export CSV/);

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
