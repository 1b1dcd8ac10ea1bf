import { screen } from '@testing-library/react-native';
import { NOW } from '@test/factories/events';
import { buildPage } from '@test/factories/pages';
import { buildRoster, buildRosterEvent } from '@test/factories/rosters';
import { fakeApi } from '@test/support/environment';
import { NETWORK_FAULTS } from '@test/support/networkFaults';
import { pressControl } from '@test/support/pressControl';

import { CANDIDATE, CONFLICT, entries, renderAttendees } from './attendeesSupport';

const roster = buildRoster({
  entries,
  event: buildRosterEvent({ certificateType: 'completion' }),
  conflicts: [CONFLICT],
});

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe.each(NETWORK_FAULTS)('after $name', ({ interrupt, expectedMessage }) => {
  test('a completion mark is reported and its switch stays off', async () => {
    await renderAttendees(roster);
    await pressControl(/^Liam Chen/);

    await interrupt('put', '/registrations/{registration_id}/completion', () =>
      pressControl(/Marked complete/, 'switch'),
    );

    await screen.findByText(expectedMessage);
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('marking everyone complete is reported', async () => {
    await renderAttendees(roster);
    await pressControl('Mark all complete');

    await interrupt('post', '/events/{event_id}/completions', () =>
      pressControl('Mark 1 complete'),
    );

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a walk-in is reported and can be added again', async () => {
    const name = 'Add Ana Núñez, Student · ana';
    fakeApi.respond('get', '/events/{event_id}/walk-in-candidates', buildPage([CANDIDATE]));
    await renderAttendees(roster);
    await pressControl('Add walk-in');
    await screen.findByRole('button', { name });

    await interrupt('post', '/events/{event_id}/walk-ins', () => pressControl(name));

    await screen.findAllByText(expectedMessage);
    expect(screen.getByRole('button', { name })).toBeEnabled();
  });

  test('dismissing a conflict is reported and the conflict stays', async () => {
    await renderAttendees(roster);
    await pressControl('Review');

    await interrupt('delete', '/registrations/{registration_id}/conflicts', () =>
      pressControl('Dismiss the conflict for Maya Okafor'),
    );

    await screen.findByText(expectedMessage);
    expect(screen.getByText('Their registration had been cancelled.')).toBeOnTheScreen();
  });
});
