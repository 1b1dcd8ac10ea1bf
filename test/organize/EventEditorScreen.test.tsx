import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { EventDetail } from '@/api/events';
import { queryClient } from '@/api/queryClient';
import { getRosterKey } from '@/api/rosters';
import { EventEditorScreen } from '@/screens/organize/EventEditorScreen';
import { endSession } from '@/stores/auth';
import { findNewEventDraft, useEditorDraftsStore } from '@/stores/editorDrafts';
import { buildCategory, buildEvent, buildVenue, NOW } from '@test/factories/events';
import { buildPage } from '@test/factories/pages';
import { buildRoster } from '@test/factories/rosters';
import { buildSchool, buildStaffUser } from '@test/factories/users';
import { buildPickedFile } from '@test/fakes/device';
import { fakeApi, terminateApp } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

async function renderEditor(event?: EventDetail, user = buildStaffUser()) {
  fakeApi.respond('get', '/categories', buildPage([buildCategory()]));
  fakeApi.respond('get', '/venues', buildPage([buildVenue()]));
  if (event) fakeApi.respond('get', '/events/{event_id}', event);
  const result = await renderScreen(
    <EventEditorScreen route={{ params: { eventId: event?.id } }} />,
    { user },
  );
  await screen.findByRole('radio', { name: 'Competition' });
  return result;
}

function pressButtons(...names: string[]) {
  for (const name of names) fireEvent.press(screen.getByRole('button', { name }));
}

function enterTitle(title: string) {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
}

function conflictWith(event: EventDetail) {
  fakeApi.fail('patch', '/events/{event_id}', { status: 409, error: 'version_conflict' });
  fakeApi.respond('get', '/events/{event_id}', event);
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test('the first step needs a title', async () => {
  await renderEditor();

  pressButtons('Next');

  expect(screen.getByRole('alert', { name: 'Use at least 3 characters.' })).toBeOnTheScreen();
});

test('publishing an incomplete event opens the first step with a gap', async () => {
  await renderEditor(buildEvent({ status: 'draft', venue: null }));

  pressButtons('Next', 'Next', 'Next', 'Next', 'Publish');

  expect(await screen.findByRole('alert', { name: 'Choose a venue.' })).toBeOnTheScreen();
});

test('saving sends only the changed field, with the version', async () => {
  fakeApi.respond('patch', '/events/{event_id}', buildEvent({ version: 4 }));
  const { onGoBack } = await renderEditor(buildEvent({ version: 3 }));
  enterTitle('Grand Final');

  pressButtons('Save changes');

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(fakeApi.getRequests('patch', '/events/{event_id}')[0]?.body).toEqual({
    title: 'Grand Final',
    version: 3,
  });
});

test('saving marks the cached roster as stale, since it holds the check-in window', async () => {
  fakeApi.respond('patch', '/events/{event_id}', buildEvent({ version: 2 }));
  await renderEditor(buildEvent());
  queryClient.setQueryData(getRosterKey('event-1'), buildRoster());
  enterTitle('Grand Final');

  pressButtons('Save changes');

  await screen.findByText('Changes saved');
  expect(queryClient.getQueryState(getRosterKey('event-1'))?.isInvalidated).toBe(true);
});

test('saving without a change sends nothing', async () => {
  const { onGoBack } = await renderEditor(buildEvent());

  pressButtons('Save changes');

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(fakeApi.getRequests('patch', '/events/{event_id}')).toEqual([]);
});

test('a version conflict keeps the input', async () => {
  await renderEditor(buildEvent());
  enterTitle('Grand Final');
  conflictWith(buildEvent({ version: 2, capacity: 200 }));

  pressButtons('Save changes');

  await screen.findByText(/They changed the capacity/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Grand Final');
});

test('a conflict with its own unanswered save counts as saved', async () => {
  await renderEditor(buildEvent());
  enterTitle('Grand Final');
  conflictWith(buildEvent({ version: 2, title: 'Grand Final' }));

  pressButtons('Save changes');

  expect(await screen.findByText('Changes saved')).toBeOnTheScreen();
});

test('undoing a change whose save got no response restores the old value', async () => {
  const event = buildEvent();
  await renderEditor(event);
  enterTitle('Grand Final');
  fakeApi.disconnect('patch', '/events/{event_id}');
  fakeApi.respond('get', '/events/{event_id}', buildEvent({ version: 2, title: 'Grand Final' }));
  pressButtons('Save changes');
  await screen.findByText('Not saved');
  fakeApi.respond('patch', '/events/{event_id}', buildEvent({ version: 3 }));
  enterTitle(event.title);

  pressButtons('Save changes');

  await screen.findByText('Changes saved');
  expect(fakeApi.getRequests('patch', '/events/{event_id}').at(-1)?.body).toEqual({
    title: event.title,
    version: 2,
  });
});

test('a refused audience change names the role', async () => {
  const details = { roles: ['parent'] };
  fakeApi.fail('patch', '/events/{event_id}', {
    status: 409,
    error: 'audience_role_in_use',
    details,
  });
  await renderEditor(buildEvent());
  pressButtons('Next');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Parents' }));

  pressButtons('Save changes');

  expect(await screen.findByText(/Parents have already registered/)).toBeOnTheScreen();
});

test('a refused photo shows the server’s reason', async () => {
  const fields = { file: 'Choose a JPEG, PNG or WebP file.' };
  fakeApi.fail('post', '/event-covers', { status: 422, error: 'unreadable_image', fields });
  const { device } = await renderEditor();
  device.files.pickImage.mockResolvedValue(buildPickedFile());

  pressButtons('Add a photo');

  expect(await screen.findByRole('alert', { name: fields.file })).toBeOnTheScreen();
});

test('saving waits for the photo that is uploading', async () => {
  fakeApi.stall('post', '/event-covers');
  const { device } = await renderEditor(buildEvent());
  device.files.pickImage.mockResolvedValue(buildPickedFile());

  pressButtons('Add a photo');

  expect(
    await screen.findByRole('button', { name: 'Save changes', disabled: true }),
  ).toBeOnTheScreen();
});

test('a repeated creation does not overwrite a colleague’s later edit', async () => {
  fakeApi.respond('post', '/events', buildEvent({ status: 'draft', version: 2 }));
  await renderEditor();
  enterTitle('Lantern Night');

  pressButtons('Save draft');

  expect(await screen.findByText('Someone else saved this event')).toBeOnTheScreen();
});

test('input survives an app restart', async () => {
  await renderEditor();
  enterTitle('Lantern Night');
  await terminateApp();
  await useEditorDraftsStore.persist.rehydrate();

  await renderEditor();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lantern Night');
});

test('signing out deletes unsaved input', async () => {
  await renderEditor();
  enterTitle('Lantern Night');

  await act(endSession);

  expect(findNewEventDraft()).toBeUndefined();
});

test('certificates are hidden when the school has them off', async () => {
  await renderEditor(buildEvent(), buildStaffUser({ school: buildSchool({ features: [] }) }));

  pressButtons('Next', 'Next', 'Next');

  expect(await screen.findByLabelText('Capacity')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /Participation/ })).toBeNull();
});

test('a cancelled event cannot be edited', async () => {
  fakeApi.respond('get', '/events/{event_id}', buildEvent({ status: 'cancelled' }));

  await renderScreen(<EventEditorScreen route={{ params: { eventId: 'event-1' } }} />, {
    user: buildStaffUser(),
  });

  expect(
    await screen.findByRole('heading', { name: 'This event was cancelled' }),
  ).toBeOnTheScreen();
});
