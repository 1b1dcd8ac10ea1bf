import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { REPEAT_READ_INTERVAL_MS } from '@/lib/checkin/codeDebouncer';

import { expect, setOffline, test } from './support';
import { createOpenEvent, scanTicket } from './support/checkin';

const getResult = (page: Page) => page.getByRole('alert');
const waitForRoster = (page: Page) =>
  expect(page.getByText(/Ready offline, updated/)).toBeVisible();

test('the first scan is green and checks the attendee in', async ({ createUser, openApp }) => {
  const gate = await createOpenEvent(createUser);
  const attendee = await gate.addAttendee();
  const page = await openApp(gate.staff, { path: gate.scannerPath });
  await waitForRoster(page);

  await scanTicket(page, attendee.ticketCode);

  await expect(getResult(page)).toContainText(/^Checked inMaya Okafor/);
  await expect(getResult(page)).toHaveCSS('background-color', 'rgb(30, 127, 75)');
  await expect.poll(() => gate.getStatus(attendee)).toBe('checked_in');
});

test('a repeat scan shows the time of the first', async ({ createUser, openApp }) => {
  const gate = await createOpenEvent(createUser);
  const attendee = await gate.addAttendee();
  const page = await openApp(gate.staff, {
    path: gate.scannerPath,
    beforeLoad: (page) => page.clock.install(),
  });
  await waitForRoster(page);
  await scanTicket(page, attendee.ticketCode);
  await expect.poll(() => gate.getStatus(attendee)).toBe('checked_in');
  const time = (await getResult(page).innerText()).slice(-5);
  await page.clock.fastForward(REPEAT_READ_INTERVAL_MS);

  await scanTicket(page, attendee.ticketCode);

  await expect(getResult(page)).toContainText(`Already checked in at ${time}`);
});

test('an offline scan syncs on reconnection and updates the attendee list', async ({
  createUser,
  openApp,
}) => {
  const gate = await createOpenEvent(createUser);
  const attendee = await gate.addAttendee();
  const page = await openApp(gate.staff, { path: gate.attendeesPath });
  await expect(page.getByText('0 of 1 arrived')).toBeVisible();
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Scan tickets' }).click();
  await scanTicket(page, attendee.ticketCode);
  await expect(page.getByText('Offline · 1 to sync')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  expect(await gate.getStatus(attendee)).toBe('registered');

  await setOffline(page, false);

  await expect.poll(() => gate.getStatus(attendee)).toBe('checked_in');
  await expect(page.getByRole('button', { name: /^Maya Okafor.*Checked in$/ })).toBeVisible();
});

test('the roster and the queue survive restarts without a connection', async ({
  createUser,
  openApp,
}) => {
  const gate = await createOpenEvent(createUser);
  const attendee = await gate.addAttendee();
  const page = await openApp(gate.staff, { path: '/profile' });
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('attendeeRosters')),
  );
  await setOffline(page, true);
  await page.goto(gate.scannerPath);
  await scanTicket(page, attendee.ticketCode);
  await expect(getResult(page)).toContainText(/^Checked inMaya Okafor/);

  await page.goto('/profile');
  await setOffline(page, false);

  await expect.poll(() => gate.getStatus(attendee)).toBe('checked_in');
});

test('a ticket used at another gate ends red', async ({ createUser, openApp }) => {
  const gate = await createOpenEvent(createUser);
  const attendee = await gate.addAttendee();
  const page = await openApp(gate.staff, { path: gate.scannerPath });
  await waitForRoster(page);
  await gate.scanAtOtherGate(attendee);

  await scanTicket(page, attendee.ticketCode);

  await expect(getResult(page)).toContainText('Already checked in at');
});

test('an offline scan of a cancelled ticket becomes a conflict', async ({
  createUser,
  openApp,
}) => {
  const gate = await createOpenEvent(createUser, { capacity: 1 });
  const cancelled = await gate.addAttendee();
  const promoted = await gate.addAttendee({ name: 'Liam Chen' });
  const page = await openApp(gate.staff, { path: gate.attendeesPath });
  await page.getByRole('button', { name: 'Scan tickets' }).click();
  await setOffline(page, true);
  await cancelled.cancel();
  await scanTicket(page, cancelled.ticketCode);
  await expect(page.getByText('Offline · 1 to sync')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await setOffline(page, false);

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('Their registration had been cancelled.')).toBeVisible();
  await expect(page.getByText(/to sync/)).toHaveCount(0);
  expect(await gate.getStatus(promoted)).toBe('registered');
});

test('the wrong namesake is undone', async ({ createUser, openApp, school }) => {
  const gate = await createOpenEvent(createUser);
  await gate.addAttendee({ name: 'Sam Lee', email: `sam.lee@${school.domain}` });
  const namesake = await gate.addAttendee({ name: 'Sam Lee', email: `sam.lee2@${school.domain}` });
  const page = await openApp(gate.staff, { path: gate.scannerPath });
  await page.getByRole('button', { name: 'Find by name' }).click();
  await page.getByRole('button', { name: 'Check in Sam Lee, Student · sam.lee2' }).click();
  await expect.poll(() => gate.getStatus(namesake)).toBe('checked_in');

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(() => gate.getStatus(namesake)).toBe('registered');
});

test('a walk-in appears in the list and in the shared CSV', async ({ createUser, openApp }) => {
  const gate = await createOpenEvent(createUser);
  await createUser({ name: 'Ana Núñez' });
  const page = await openApp(gate.staff, { path: gate.attendeesPath });
  await page.getByRole('button', { name: 'Add walk-in' }).click();
  await page.getByLabel('Search the school').fill('nunez');
  await page.getByRole('button', { name: /^Add Ana Núñez/ }).click();
  await expect(page.getByText('1 of 1 arrived')).toBeVisible();

  await page.getByRole('button', { name: 'Export and print' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Export CSV/ }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/Ana Núñez,.*,checked_in,/);
});
