import { fireEvent, screen } from '@testing-library/react-native';

import { DeletionRequestsScreen } from '@/screens/profile/DeletionRequestsScreen';
import { buildDeletionRequest } from '@test/factories/deletionRequests';
import { buildPage } from '@test/factories/pages';
import { buildStaffUser } from '@test/factories/users';
import { fakeApi } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

const CONFIRM_PATH = '/deletion-requests/{user_id}/confirm';
const STAFF = buildStaffUser();

function renderRequests(requests = [buildDeletionRequest()]) {
  fakeApi.respond('get', '/deletion-requests', buildPage(requests));
  return renderScreen(<DeletionRequestsScreen />, { user: STAFF });
}

async function answerConfirmation(answer: string) {
  fireEvent.press(await screen.findByRole('button', { name: 'Confirm deletion for Liam Chen' }));
  fireEvent.press(await screen.findByRole('button', { name: answer }));
}

test('an overdue request says by how many days', async () => {
  await renderRequests([buildDeletionRequest({ status: 'overdue', daysLeft: -2 })]);

  expect(await screen.findByText('Overdue by 2 days')).toBeOnTheScreen();
});

test('a confirmed request leaves the list', async () => {
  await renderRequests();
  fakeApi.respond('post', CONFIRM_PATH, () => {
    fakeApi.respond('get', '/deletion-requests', buildPage([]));
    return buildDeletionRequest({ status: 'confirmed' });
  });

  await answerConfirmation('Delete data');

  expect(await screen.findByRole('heading', { name: 'No requests waiting' })).toBeOnTheScreen();
});

test('declining the dialog deletes nothing', async () => {
  await renderRequests();

  await answerConfirmation('Not now');

  await screen.findByRole('button', { name: 'Confirm deletion for Liam Chen' });
  expect(fakeApi.getRequests('post', CONFIRM_PATH)).toEqual([]);
});

test('a request that was withdrawn meanwhile is explained', async () => {
  await renderRequests();
  fakeApi.fail('post', CONFIRM_PATH, { status: 404, error: 'not_found' });

  await answerConfirmation('Delete data');

  expect(await screen.findByText(/This request was withdrawn/)).toBeOnTheScreen();
});

test('staff have no button for their own request', async () => {
  await renderRequests([buildDeletionRequest({ id: STAFF.id })]);

  await screen.findByText(/Another staff member must confirm it/);
  expect(screen.queryByRole('button', { name: /Confirm deletion/ })).toBeNull();
});
