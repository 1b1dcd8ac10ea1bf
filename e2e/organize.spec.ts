import { formatDateKey } from '@/lib/organize/series';

import { expect, getPushes, test } from './support';
import { createPublishedEvent, registerUser } from './support/events';
import {
  chooseMenuAction,
  fillField,
  getSchoolDate,
  listEvents,
  ORGANIZER,
  pickValue,
  pressButton,
} from './support/organize';

test('a weekly series skips a holiday and is published together', async ({
  createUser,
  openApp,
}) => {
  const staff = await createUser(ORGANIZER);
  await createPublishedEvent(staff, { title: 'Chess Club' });
  const page = await openApp(staff, { path: '/organize' });

  await chooseMenuAction(page, 'Chess Club', 'Repeat weekly');
  await pickValue(page, 'Until', getSchoolDate(staff, 29));
  await page.getByRole('checkbox', { name: formatDateKey(getSchoolDate(staff, 15)) }).click();
  await pressButton(page, 'Publish 3 events');

  await expect(page.getByRole('tab', { name: 'Upcoming · 4' })).toBeVisible();
  const dates = (await listEvents(staff, 'upcoming')).map(({ startAt }) => startAt?.slice(0, 10));
  expect(dates).toEqual([1, 8, 22, 29].map((dayOffset) => getSchoolDate(staff, dayOffset)));
});

test('a duplicate opens in the editor and can be published from its card', async ({
  createUser,
  openApp,
}) => {
  const staff = await createUser(ORGANIZER);
  await createPublishedEvent(staff, { title: 'Chess Club' });
  const page = await openApp(staff, { path: '/organize' });

  await chooseMenuAction(page, 'Chess Club', 'Duplicate');
  await pressButton(page, 'Create copy');
  await fillField(page, 'Title', 'Chess Final');
  await pressButton(page, 'Save draft');
  await page.getByRole('tab', { name: 'Drafts · 1' }).click();
  await pressButton(page, 'Publish: Chess Final');
  await pressButton(page, 'Publish event');

  await expect(page.getByRole('tab', { name: 'Upcoming · 2' })).toBeVisible();
});

test('cancelling sends the reason to registrants and moves the event to Past', async ({
  createUser,
  openApp,
}) => {
  const [staff, student] = [await createUser(ORGANIZER), await createUser()];
  const event = await createPublishedEvent(staff);
  await registerUser(student, event.id);
  const page = await openApp(staff, { path: '/organize' });

  await chooseMenuAction(page, event.title, 'Cancel event');
  await fillField(page, 'Reason', 'The hall is flooded.');
  await pressButton(page, 'Cancel event');

  await expect(page.getByRole('tab', { name: 'Past · 1' })).toBeVisible();
  expect(await getPushes(student.id)).toMatchObject([{ body: 'The hall is flooded.' }]);
});

test('a draft is deleted after a question', async ({ createUser, openApp }) => {
  const staff = await createUser(ORGANIZER);
  await staff.api.post('/events', { body: { title: 'Book Swap' } });
  const page = await openApp(staff, { path: '/organize' });
  await page.getByRole('tab', { name: 'Drafts' }).click();

  await chooseMenuAction(page, 'Book Swap', 'Delete draft');
  await expect(page.getByText('Delete Book Swap?')).toBeVisible();
  await page
    .getByRole('dialog', { name: 'Delete Book Swap?' })
    .getByRole('button', { name: 'Delete draft' })
    .click();

  await expect(page.getByText('No drafts')).toBeVisible();
});
