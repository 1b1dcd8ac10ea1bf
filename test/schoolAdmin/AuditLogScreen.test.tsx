import { screen } from '@testing-library/react-native';

import { AuditLogScreen } from '@/screens/schoolAdmin/AuditLogScreen';
import { buildPage } from '@test/factories/pages';
import { ADMIN_USER, buildAuditLogEntry } from '@test/factories/schoolAdmin';
import { fakeApi } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

beforeEach(() => jest.useFakeTimers());

test('an entry shows its sentence and the school’s time', async () => {
  fakeApi.respond('get', '/audit-entries', buildPage([buildAuditLogEntry()]));

  await renderScreen(<AuditLogScreen />, { user: ADMIN_USER });

  expect(await screen.findByText('Priya Raman turned chat off.')).toBeOnTheScreen();
  expect(screen.getByText('09:05')).toBeOnTheScreen();
});

test('an empty log says what it will hold', async () => {
  fakeApi.respond('get', '/audit-entries', buildPage([]));

  await renderScreen(<AuditLogScreen />, { user: ADMIN_USER });

  expect(await screen.findByRole('heading', { name: 'Nothing recorded yet' })).toBeOnTheScreen();
});
