import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { AdminFeaturesScreen } from '@/screens/schoolAdmin/AdminFeaturesScreen';
import { ADMIN_USER } from '@test/factories/schoolAdmin';
import { buildSchool } from '@test/factories/users';
import { fakeApi } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

async function toggleChat() {
  await renderScreen(<AdminFeaturesScreen />, { user: ADMIN_USER });
  fireEvent.press(await screen.findByRole('switch', { name: /Chat/ }));
}

test('a saved switch updates the signed-in user’s school', async () => {
  const school = buildSchool({ features: ['certificates', 'map'] });
  fakeApi.respond('patch', '/school/features', school);

  await toggleChat();

  await waitFor(() =>
    expect(queryClient.getQueryData(queryKeys.currentUser)).toMatchObject({ school }),
  );
});

test('a failed save is reported and the switch goes back', async () => {
  fakeApi.disconnect('patch', '/school/features');

  await toggleChat();

  await screen.findByText(/can’t reach Belltower/);
  expect(await screen.findByRole('switch', { name: /Chat/, checked: true })).toBeOnTheScreen();
});
