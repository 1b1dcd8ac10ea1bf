import { randomUUID } from 'node:crypto';

import { test as baseTest, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import {
  createSchool,
  createSession,
  type TestSchool,
  type TestUser,
  type UserOptions,
} from './api';
import { API_URL, PREVIEW_URL } from './environment';
import { installOfflineSwitch } from './network';

export interface AppOptions {
  fontScale: number;
}

interface OpenAppOptions extends Partial<AppOptions>, BrowserContextOptions {
  /** A deep link, as `/events/<id>`. */
  path?: string;
  /** Runs before the app loads, as for `stallRequests` or `page.clock`. */
  beforeLoad?: (page: Page) => Promise<unknown>;
}

interface Fixtures {
  /** A new school for this test, with the seven categories. */
  school: TestSchool;
  /** Creates a user of `school`, a student by default. */
  createUser: (options?: UserOptions) => Promise<TestUser>;
  /** Opens the app on a separate simulated phone, signed out if `user` is null. */
  openApp: (user: TestUser | null, options?: OpenAppOptions) => Promise<Page>;
}

// The browser's secure storage prefixes SESSION_STORAGE_KEY of app/stores/auth.
const SESSION_KEY = 'belltower.secure.auth-session.v1';

function createStorageState(user: TestUser | null) {
  const localStorage = user
    ? [
        {
          name: SESSION_KEY,
          value: JSON.stringify({ accessToken: user.accessToken, userId: user.id }),
        },
      ]
    : [];
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

function configurePage({ apiUrl, fontScale }: { apiUrl: string; fontScale: number }) {
  Object.assign(globalThis, { belltowerApiUrl: apiUrl });
  localStorage.setItem('belltower.fontScale', String(fontScale));
}

export const test = baseTest.extend<AppOptions & Fixtures>({
  fontScale: [1, { option: true }],

  school: async ({}, use) => use(await createSchool()),

  createUser: ({ school }, use) =>
    use((options) =>
      createSession({
        schoolId: school.id,
        email: `${randomUUID().slice(0, 8)}@${school.domain}`,
        name: 'Maya Okafor',
        role: 'student',
        ...options,
      }),
    ),

  openApp: async ({ browser, fontScale: projectFontScale }, use) => {
    const pages: Page[] = [];
    const uncaughtErrors: Error[] = [];
    await use(
      async (
        user,
        { path = '/', fontScale = projectFontScale, beforeLoad, ...contextOptions } = {},
      ) => {
        const context = await browser.newContext({
          storageState: createStorageState(user),
          ...contextOptions,
        });
        const page = await context.newPage();
        pages.push(page);
        page.on('pageerror', (error) => uncaughtErrors.push(error));
        await page.addInitScript(configurePage, { apiUrl: API_URL, fontScale });
        await page.addInitScript(installOfflineSwitch, new URL(API_URL).host);
        await beforeLoad?.(page);
        await page.goto(path);
        return page;
      },
    );
    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});
