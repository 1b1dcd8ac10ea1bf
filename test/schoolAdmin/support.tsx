import { AdminPeopleScreen } from '@/screens/schoolAdmin/AdminPeopleScreen';
import { buildPage } from '@test/factories/pages';
import { ADMIN_USER, buildSchoolUser } from '@test/factories/schoolAdmin';
import { fakeApi } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

export function renderPeople(user = buildSchoolUser()) {
  fakeApi.respond('get', '/users', { ...buildPage([user]), totalCount: 1 });
  fakeApi.respond('get', '/users/{user_id}', user);
  return renderScreen(<AdminPeopleScreen />, { user: ADMIN_USER });
}
