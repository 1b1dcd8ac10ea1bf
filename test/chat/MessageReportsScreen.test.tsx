import { fireEvent, screen } from '@testing-library/react-native';

import { MessageReportsScreen } from '@/screens/chat/MessageReportsScreen';
import { buildMessage, buildMessageReport } from '@test/factories/chat';
import { buildPage } from '@test/factories/pages';
import { buildStaffUser } from '@test/factories/users';
import { fakeApi } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

async function renderReport(message = buildMessage(1)) {
  fakeApi.respond('get', '/message-reports', buildPage([buildMessageReport(message)]));
  await renderScreen(<MessageReportsScreen />, { user: buildStaffUser() });
  await screen.findByText('Bullying or harassment');
}

test('a dismissed report leaves the list', async () => {
  await renderReport();
  fakeApi.respond('post', '/message-reports/{report_id}/dismiss', undefined);
  fakeApi.respond('get', '/message-reports', buildPage([]));

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Dismiss report' }));

  expect(await screen.findByRole('heading', { name: 'No open reports' })).toBeOnTheScreen();
});

test('a report about staff offers no mute', async () => {
  await renderReport(buildMessage(1, { isAuthorStaff: true }));

  expect(screen.queryByRole('button', { name: /^Mute/ })).toBeNull();
});
