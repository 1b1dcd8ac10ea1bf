import { screen } from '@testing-library/react-native';
import { NOW } from '@test/factories/events';
import { buildRoster, buildRosterEntry, TICKET } from '@test/factories/rosters';
import { fakeApi } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

import { AttendeesScreen } from '@/screens/checkin/AttendeesScreen';

import { route, staff } from './support';

const ARRIVED = buildRosterEntry({
  id: 'liam',
  name: 'Liam Chen',
  emailLocalPart: 'liam',
  status: 'checked_in',
  checkedInAt: '2027-01-11T16:45:00Z',
});
export const entries = [ARRIVED, buildRosterEntry()];
export const CHECK_IN_MAYA = 'Check in Maya Okafor, Student · maya.okafor';

export const CANDIDATE = {
  id: 'ana',
  name: 'Ana Núñez',
  email: 'ana@northfield.example',
  role: 'student',
  registrationStatus: null,
} as const;

export const CONFLICT = {
  registrationId: TICKET.registrationId,
  userId: 'maya',
  outcome: 'not_registered',
  scannedAt: NOW.toISOString(),
  scannedByName: 'Priya Raman',
} as const;

export async function renderAttendees(roster = buildRoster({ entries })) {
  fakeApi.respond('get', '/events/{event_id}/roster', roster);
  const result = await renderScreen(<AttendeesScreen route={route} />, { user: staff });
  await screen.findByText(roster.event.title);
  return result;
}
