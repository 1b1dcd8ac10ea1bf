import { readFile } from 'node:fs/promises';

import { expect, failRequests, test } from './support';
import {
  createEndedEvent,
  getVerificationUrl,
  issueCertificates,
  waitUntilCompleted,
} from './support/certificates';
import { ORGANIZER } from './support/organize';

const DOWNLOAD_BUTTON = { name: /^Download certificate/ };

test('Download saves the PDF of a completed event and opens the share sheet', async ({
  createUser,
  openApp,
}) => {
  const [staff, student] = await Promise.all([createUser(ORGANIZER), createUser()]);
  const event = await createEndedEvent(staff, [student]);
  const page = await openApp(student, { path: '/my-events' });
  await waitUntilCompleted(staff, event.id);
  await issueCertificates(staff, event.id);

  await page.getByRole('tab', { name: /^Past/ }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', DOWNLOAD_BUTTON).click();

  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^%PDF-/);
  expect(await page.evaluate(() => window.belltowerDevice.sharedFiles)).toEqual([
    { fileName: 'Robotics Final certificate.pdf', mimeType: 'application/pdf' },
  ]);
});

test('a failed download shows an error and succeeds on retry', async ({ createUser, openApp }) => {
  const [staff, student] = await Promise.all([createUser(ORGANIZER), createUser()]);
  const event = await createEndedEvent(staff, [student]);
  await issueCertificates(staff, event.id);
  const page = await openApp(student, { path: `/events/${event.id}` });
  const restoreRequests = await failRequests(page, /\/file$/);

  await page.getByRole('button', DOWNLOAD_BUTTON).click();
  await expect(page.getByText('Couldn’t download the certificate')).toBeVisible();
  await restoreRequests();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Try again/ }).click();

  expect((await download).suggestedFilename()).toMatch(/certificate\.pdf$/);
});

test('staff issue certificates and see who was skipped', async ({ createUser, openApp }) => {
  const staff = await createUser(ORGANIZER);
  await createEndedEvent(staff, [await createUser()], [await createUser({ name: 'Leo Fischer' })]);
  const page = await openApp(staff, { path: '/organize' });

  await page.getByRole('tab', { name: /^Past/ }).click();
  await page.getByRole('button', { name: 'Issue certificates' }).click();
  await page.getByRole('button', { name: 'Issue now' }).click();

  await expect(page.getByText('1 certificate issued')).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText('Didn’t check inLeo Fischer');
});

test('anyone can verify a certificate without signing in', async ({ createUser, page }) => {
  const [staff, student] = await Promise.all([createUser(ORGANIZER), createUser()]);
  await issueCertificates(staff, (await createEndedEvent(staff, [student])).id);

  await page.goto(await getVerificationUrl(student));

  await expect(page.getByRole('heading', { name: 'Certificate verified' })).toBeVisible();
  await expect(page.getByText('Maya O.')).toBeVisible();
  // The style applies only if the page's Content-Security-Policy admits it.
  await expect(page.locator('body')).toHaveCSS('display', 'grid');
});
