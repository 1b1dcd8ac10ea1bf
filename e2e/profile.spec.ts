import { expect, test } from './support';
import { ADMIN, getButton, getHeading } from './support/attendee';

const LINKED_TITLES = [
  'Reported messages',
  'Deletion requests',
  'People',
  'Venues',
  'Categories',
  'Campus plan',
  'Features',
  'Audit log',
];

test('each staff and admin link opens its screen and returns', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(ADMIN), { path: '/profile' });

  for (const title of LINKED_TITLES) {
    await getButton(page, title).click();
    await expect(getHeading(page, title)).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getHeading(page, 'Profile')).toBeVisible();
  }
});
