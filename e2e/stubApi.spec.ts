import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { ADMIN, getButton, getVisibleText } from './support/attendee';
import { createPublishedEvent } from './support/events';
import { redirectPostsToStub } from './support/network';

const EXPECTED_TEXT_BY_ERROR_CODE = {
  sessions_overlap: 'Sessions overlap',
  already_registered: 'You’re already registered',
  unauthorized: 'Sign in with school account',
};

async function confirmRegistration(page: Page) {
  await getButton(page, 'Register').click();
  await getButton(page, 'Confirm registration').click();
}

for (const [errorCode, expectedText] of Object.entries(EXPECTED_TEXT_BY_ERROR_CODE)) {
  test(`a registration refused with ${errorCode} shows "${expectedText}"`, async ({
    createUser,
    openApp,
  }) => {
    const event = await createPublishedEvent(await createUser(ADMIN));
    const page = await openApp(await createUser(), { path: `/events/${event.id}` });
    await redirectPostsToStub(page, '/registrations', errorCode);

    await confirmRegistration(page);

    await expect(getVisibleText(page, expectedText)).toBeVisible();
  });
}
