import { fireEvent, screen } from '@testing-library/react-native';

import { EventSheets, type EventSheetName } from '@/components/organize/EventSheets';
import { NextActions } from '@/components/organize/NextActions';
import { EventEditorScreen } from '@/screens/organize/EventEditorScreen';
import { buildEvent, NOW } from '@test/factories/events';
import { buildPage } from '@test/factories/pages';
import { buildStaffUser } from '@test/factories/users';
import { fakeApi } from '@test/support/environment';
import { NETWORK_FAULTS } from '@test/support/networkFaults';
import { pressControl } from '@test/support/pressControl';
import { renderScreen } from '@test/support/renderScreen';

const user = buildStaffUser();
const event = buildEvent();
const draft = buildEvent({ status: 'draft' });

function renderSheet(sheetName: EventSheetName, shownEvent = event) {
  const sheets = <EventSheets event={shownEvent} sheetName={sheetName} onOpenSheet={jest.fn()} />;
  return renderScreen(sheets, { user });
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  fakeApi.respond('get', '/events/{event_id}', event);
});

describe.each(NETWORK_FAULTS)('after $name', ({ interrupt, expectedMessage }) => {
  test('a new event keeps its input', async () => {
    await renderScreen(<EventEditorScreen route={{}} />, { user });
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Lantern Night');

    await interrupt('post', '/events', () => pressControl('Save draft'));

    expect(await screen.findByRole('alert', { name: /Not saved/ })).toHaveTextContent(
      expectedMessage,
    );
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lantern Night');
  });

  test('an edit is saved by a retry', async () => {
    await renderScreen(<EventEditorScreen route={{ params: { eventId: event.id } }} />, { user });
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Grand Final');
    await interrupt('patch', '/events/{event_id}', () => pressControl('Save changes'));
    await screen.findByText('Not saved');
    fakeApi.respond('patch', '/events/{event_id}', event);

    await pressControl('Save changes');

    await screen.findByText('Changes saved');
    expect(fakeApi.getRequests('patch', '/events/{event_id}').at(-1)?.body).toEqual({
      title: 'Grand Final',
      version: event.version,
    });
  });

  test('a failed publication is reported', async () => {
    await renderScreen(<NextActions event={draft} phase="readyDraft" onDuplicate={jest.fn()} />, {
      user,
    });

    await pressControl(`Publish: ${draft.title}`);

    await interrupt('post', '/events/{event_id}/publish', () => pressControl('Publish event'));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a cancellation keeps its reason', async () => {
    await renderSheet('cancel');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Snow');

    await interrupt('post', '/events/{event_id}/cancel', () => pressControl('Cancel event'));

    await screen.findByText(expectedMessage);
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Snow');
  });

  test('a series is published by a retry', async () => {
    await renderSheet('series');
    fakeApi.respond('post', '/events/{event_id}/series', buildPage([draft]));
    await interrupt('post', '/events/publish', () => pressControl('Publish 6 events'));
    await screen.findByText(expectedMessage);
    fakeApi.respond('post', '/events/publish', buildPage([]));

    await pressControl('Publish 6 events');

    expect(await screen.findByText('6 events published')).toBeOnTheScreen();
  });

  test('a failed duplication is reported', async () => {
    await renderSheet('duplicate');

    await interrupt('post', '/events/{event_id}/duplicate', () => pressControl('Create copy'));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
