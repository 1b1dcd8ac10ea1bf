import { screen } from '@testing-library/react-native';

import type { Registration } from '@/api/registrations';
import { TicketScreen } from '@/screens/tickets/TicketScreen';
import { buildPage } from '@test/factories/pages';
import { buildRegistration } from '@test/factories/registrations';
import { fakeApi } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

function renderTicket(overrides: Partial<Registration> = {}) {
  fakeApi.respond('get', '/registrations', buildPage([buildRegistration(overrides)]));
  return renderScreen(<TicketScreen route={{ params: { registrationId: 'registration-1' } }} />);
}

test('raises the brightness only while the code is shown', async () => {
  const { device } = await renderTicket();
  await screen.findByRole('img', { name: 'Ticket QR code' });
  expect(device.brightness.isMaximized).toBe(true);

  screen.unmount();

  expect(device.brightness.isMaximized).toBe(false);
});

test('names the school’s zone on a phone in another one', async () => {
  await renderTicket();

  expect(await screen.findByText('15:30 New York time')).toBeOnTheScreen();
});

test.each([
  ['You’re 3rd in line', { status: 'waitlisted', waitlistPosition: 3, ticketCode: null }],
  ['This ticket is no longer valid', { status: 'cancelled', ticketCode: null }],
  ['Ticket not found', { id: 'another-registration' }],
] as const)('shows "%s" and no code', async (name, overrides) => {
  await renderTicket(overrides);

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: 'Ticket QR code' })).toBeNull();
});
