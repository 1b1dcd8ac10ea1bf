import { expect, setOffline, test, type TestUser } from './support';
import {
  ADMIN,
  dropConnection,
  getButton,
  getHeading,
  getVisibleText,
  listRegistrations,
} from './support/attendee';
import { buildSession, createPublishedEvent, registerUser } from './support/events';

function createTwoSessionEvent(admin: TestUser) {
  return createPublishedEvent(admin, {
    sessions: [
      buildSession(admin, '10:00', '10:30', { title: 'Heats' }),
      buildSession(admin, '11:00', '11:30', { title: 'Final' }),
    ],
  });
}

for (const moment of ['offline', 'request', 'response'] as const) {
  const description = moment === 'offline' ? 'going offline before' : `losing the ${moment} of`;

  test(`${description} a registration keeps the choice and books once`, async ({
    createUser,
    openApp,
  }) => {
    const event = await createTwoSessionEvent(await createUser(ADMIN));
    const student = await createUser();
    const page = await openApp(student, { path: `/events/${event.id}` });
    await getButton(page, 'Register').click();
    await page.getByRole('checkbox', { name: 'Final' }).click();

    if (moment === 'offline') {
      await setOffline(page, true);
      await expect(page.getByRole('alert').getByText('Connect to register')).toBeVisible();
      await setOffline(page, false);
    } else {
      const restoreConnection = await dropConnection(page, 'POST', moment);
      await getButton(page, 'Confirm registration').click();
      await expect(getVisibleText(page, 'We didn’t get an answer')).toBeVisible();
      await setOffline(page, true);
      restoreConnection();
      await setOffline(page, false);
    }
    // An applied registration needs no retry: reconnecting reveals it.
    if (moment !== 'response') await getButton(page, 'Confirm registration').click();

    await expect(getHeading(page, 'You’re registered')).toBeVisible();
    expect(await listRegistrations(student)).toMatchObject([{ sessions: [{ title: 'Final' }] }]);
  });

  test(`${description} a session change keeps the choice for a retry`, async ({
    createUser,
    openApp,
  }) => {
    const event = await createTwoSessionEvent(await createUser(ADMIN));
    const student = await createUser();
    await registerUser(student, event.id, [event.sessions[0]!.id]);
    const page = await openApp(student, { path: `/events/${event.id}` });
    await getButton(page, 'Change sessions').click();
    await page.getByRole('checkbox', { name: 'Final' }).click();

    if (moment === 'offline') {
      await setOffline(page, true);
      await expect(getVisibleText(page, 'Connect to change sessions')).toBeVisible();
      await setOffline(page, false);
    } else {
      const restoreConnection = await dropConnection(page, 'PATCH', moment);
      await getButton(page, 'Save changes').click();
      await expect(getVisibleText(page, 'We didn’t get an answer')).toBeVisible();
      restoreConnection();
    }
    await getButton(page, 'Save changes').click();

    await expect(getVisibleText(page, 'Sessions updated').first()).toBeVisible();
    expect(await listRegistrations(student)).toMatchObject([
      {
        sessions: [
          { title: 'Heats', takenSeatCount: 1 },
          { title: 'Final', takenSeatCount: 1 },
        ],
      },
    ]);
  });

  test(`${description} a cancellation shows the server’s state on reconnecting`, async ({
    createUser,
    openApp,
  }) => {
    const event = await createPublishedEvent(await createUser(ADMIN));
    const student = await createUser();
    await registerUser(student, event.id);
    const page = await openApp(student, { path: `/events/${event.id}` });
    await getButton(page, 'Cancel registration').click();

    const restoreConnection =
      moment === 'offline'
        ? await setOffline(page, true)
        : await dropConnection(page, 'DELETE', moment);
    await getButton(page, 'Give up my seat').click();
    await expect(
      getVisibleText(page, /Connect to cancel|couldn’t confirm the cancellation/).first(),
    ).toBeVisible();
    if (restoreConnection) {
      await setOffline(page, true);
      restoreConnection();
    }
    await setOffline(page, false);

    const isApplied = moment === 'response';
    await expect(getButton(page, isApplied ? 'Register' : 'My ticket')).toBeVisible();
    expect(await listRegistrations(student)).toMatchObject([
      { status: isApplied ? 'cancelled' : 'registered' },
    ]);
  });
}
