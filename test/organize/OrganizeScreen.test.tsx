import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { EventDetail } from '@/api/events';
import { OrganizeScreen } from '@/screens/organize/OrganizeScreen';
import { buildEvent, buildEventSession, NOW } from '@test/factories/events';
import { buildPage } from '@test/factories/pages';
import { buildStaffUser } from '@test/factories/users';
import { fakeApi } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

const TITLE = buildEvent().title;

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Shows `event` in the segment named `tabName`. */
async function renderOrganize(event: EventDetail, tabName = /Upcoming/) {
  fakeApi.respond('get', '/events/counts', { upcoming: 4, drafts: 2, past: 7 });
  fakeApi.respond('get', '/events', buildPage([event]));
  const result = await renderScreen(<OrganizeScreen />, { user: buildStaffUser() });
  await screen.findByRole('tab', { name: 'Past · 7' });
  fireEvent.press(screen.getByRole('tab', { name: tabName }));
  return result;
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test('today’s event leads to the scanner', async () => {
  const { onNavigate } = await renderOrganize(buildEvent());

  await pressButton(`Check in: ${TITLE}`);

  expect(onNavigate).toHaveBeenCalledWith('Scanner', { eventId: 'event-1' });
});

test('a later event leads to its attendees, not to the scanner', async () => {
  const session = buildEventSession({
    startAt: '2027-01-12T20:30:00Z',
    endAt: '2027-01-12T21:30:00Z',
  });
  await renderOrganize(buildEvent({ sessions: [session] }));

  expect(await screen.findByRole('button', { name: `Attendees: ${TITLE}` })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Check in/ })).toBeNull();
});

test('an incomplete draft leads to the editor', async () => {
  const { onNavigate } = await renderOrganize(
    buildEvent({ status: 'draft', sessions: [] }),
    /Drafts/,
  );

  await pressButton(`Continue editing: ${TITLE}`);

  expect(onNavigate).toHaveBeenCalledWith('EventEditor', { eventId: 'event-1' });
});

test('a refused publication says what is missing', async () => {
  const details = { missingFields: ['audienceRoles'] };
  fakeApi.fail('post', '/events/{event_id}/publish', {
    status: 409,
    error: 'event_incomplete',
    details,
  });
  await renderOrganize(buildEvent({ status: 'draft' }), /Drafts/);

  await pressButton(`Publish: ${TITLE}`);
  await pressButton('Publish event');

  expect(await screen.findByText('Add the audience first.')).toBeOnTheScreen();
});

test('a completed event with a certificate offers to issue them', async () => {
  await renderOrganize(
    buildEvent({ status: 'completed', certificateType: 'participation' }),
    /Past/,
  );

  expect(await screen.findByRole('button', { name: 'Issue certificates' })).toBeOnTheScreen();
});

test('a duplicate is retried with the same ID', async () => {
  fakeApi.disconnect('post', '/events/{event_id}/duplicate');
  await renderOrganize(buildEvent({ status: 'cancelled' }), /Past/);
  await pressButton(`Duplicate: ${TITLE}`);
  await pressButton('Create copy');
  await screen.findByText(/We can’t reach Belltower/);

  await pressButton('Create copy');

  await waitFor(() =>
    expect(fakeApi.getRequests('post', '/events/{event_id}/duplicate')).toHaveLength(2),
  );
  const [first, second] = fakeApi.getRequests('post', '/events/{event_id}/duplicate');
  expect(first?.body).toEqual({ id: expect.any(String), date: '2027-01-18' });
  expect(second?.body).toEqual(first?.body);
});
