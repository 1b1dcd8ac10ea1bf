import { readFile } from 'node:fs/promises';

import { expect, test } from './support';
import { buildSession, createPublishedEvent, registerUser } from './support/events';
import { chooseMenuAction, ORGANIZER } from './support/organize';

const FILE_NAMES_BY_ROW_TITLE = {
  'Attendee list': 'Robotics Final attendees.pdf',
  Tickets: 'Robotics Final tickets.pdf',
  'Ms Núñez': 'Ms Núñez schedule.pdf',
};

test('staff share the attendee list, the tickets and a host’s schedule', async ({
  createUser,
  openApp,
}) => {
  const staff = await createUser(ORGANIZER);
  const sessions = [buildSession(staff, '16:00', '16:10', { hostName: 'Ms Núñez' })];
  const event = await createPublishedEvent(staff, { sessions });
  await registerUser(await createUser(), event.id);
  const page = await openApp(staff, { path: '/organize' });
  await chooseMenuAction(page, event.title, 'Print or share');

  for (const [rowTitle, fileName] of Object.entries(FILE_NAMES_BY_ROW_TITLE)) {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('button', { name: new RegExp(`^${rowTitle}`) }).click(),
    ]);

    expect(download.suggestedFilename()).toBe(fileName);
    expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
  }
});
