import type { Page } from '@playwright/test';

import type { Schemas } from '@/api/types';
import { addDaysToDateKey, getDateKey } from '@/lib/schoolTime';

import type { TestUser } from './api';

export const ORGANIZER = { role: 'staff', isAdmin: true, name: 'Priya Raman' } as const;

export function getSchoolDate({ school }: TestUser, dayOffset: number) {
  return addDaysToDateKey(getDateKey(Date.now(), school.timezone), dayOffset);
}

export function fetchEvent(user: TestUser, eventId: string) {
  return user.api.get('/events/{event_id}', { params: { path: { event_id: eventId } } });
}

export function patchEvent(user: TestUser, eventId: string, body: Schemas['EventUpdate']) {
  return user.api.patch('/events/{event_id}', { params: { path: { event_id: eventId } }, body });
}

export async function listEvents(user: TestUser, view: 'upcoming' | 'drafts' | 'past') {
  return (await user.api.get('/events', { params: { query: { view } } })).items;
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Sets a date field to `yyyy-MM-dd`, or a time field to `HH:mm`. */
export async function pickValue(page: Page, label: string, value: string) {
  await pressButton(page, new RegExp(`^${label},`));
  await page.getByTestId('date-time-input').fill(value);
  await pressButton(page, 'Done');
}

export async function skipSteps(page: Page, stepCount: number) {
  for (let index = 0; index < stepCount; index += 1) await pressButton(page, 'Next');
}

export async function chooseMenuAction(page: Page, eventTitle: string, actionName: string) {
  await pressButton(page, `More for ${eventTitle}`);
  await page.getByRole('dialog').getByRole('button', { name: actionName }).click();
}

export async function choosePhoto(page: Page, filePath: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a photo');
  await (await fileChooser).setFiles(filePath);
}
