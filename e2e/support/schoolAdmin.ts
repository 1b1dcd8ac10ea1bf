import type { Page } from '@playwright/test';

import type { TestSchool } from './api';

export const ADMIN = { name: 'Helen Ward', role: 'staff', isAdmin: true } as const;

export function buildPeopleCsv({ domain }: TestSchool) {
  return [
    'Name,Email,Role',
    `Ana Núñez,ana.nunez@${domain},Pupil`,
    `Priya Raman,priya.raman@${domain},Teacher`,
    'Dana Okafor,dana.okafor@mail.example,Guardian',
    'ليلى حسن,layla.hassan@mail.example,Guardian',
    'Bartholomew Featherstonehaugh-Montgomery,bartholomew.featherstonehaugh@mail.example,Guest',
  ].join('\n');
}

export async function uploadCsv(page: Page, content: string | Buffer, name = 'people.csv') {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}
