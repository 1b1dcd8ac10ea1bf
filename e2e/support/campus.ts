import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { REPOSITORY_ROOT } from '../../scripts/prerequisites';
import { createSession } from './api';

export const AUDITORIUM = 'Margaret Whitfield Performing Arts Auditorium';
export const ADMIN_OPTIONS = { role: 'staff', isAdmin: true, name: 'Helen Brandt' } as const;
export const SAMPLE_IMAGE_PATH = path.join(REPOSITORY_ROOT, 'assets/certificates/classic.png');

/** On the seeded campus, 116 m from the Arts Centre. */
export const ON_CAMPUS_OPTIONS = {
  permissions: ['geolocation'],
  geolocation: { latitude: 42.33945, longitude: -71.21 },
};

export function signInSeededStudent() {
  return createSession({ email: 'maya.okafor@northfield.example' });
}

export function signInSeededAdmin() {
  return createSession({ email: 'helen.brandt@northfield.example' });
}

export function getMapSearchField(page: Page) {
  return page.getByRole('searchbox', { name: 'Search rooms, halls and buildings' });
}

export async function openVenueBySearch(page: Page, name: string, query = name) {
  await getMapSearchField(page).fill(query);
  await page.getByRole('region', { name: 'Search results' }).getByRole('button', { name }).click();
  return page.getByRole('region', { name });
}

export async function chooseImage(page: Page, files: Parameters<Locator['setInputFiles']>[0]) {
  const pendingChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose|Replace) image/ }).click();
  await (await pendingChooser).setFiles(files);
}
