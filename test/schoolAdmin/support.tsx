import { act, fireEvent, screen } from '@testing-library/react-native';

import { AdminPeopleScreen } from '@/screens/schoolAdmin/AdminPeopleScreen';
import { buildPage } from '@test/factories/pages';
import { ADMIN_USER, buildSchoolUser } from '@test/factories/schoolAdmin';
import { fakeApi } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export function renderPeople(user = buildSchoolUser()) {
  fakeApi.respond('get', '/users', { ...buildPage([user]), totalCount: 1 });
  fakeApi.respond('get', '/users/{user_id}', user);
  return renderScreen(<AdminPeopleScreen />, { user: ADMIN_USER });
}
