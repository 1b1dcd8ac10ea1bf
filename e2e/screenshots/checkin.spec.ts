import type { Page } from '@playwright/test';

import { captureScreen, expect, failRequests, setOffline, stallRequests, test } from '../support';
import { createOpenEvent, scanTicket } from '../support/checkin';
import { buildSession, createPublishedEvent } from '../support/events';

const ROSTER_PATH = /\/roster$/;
const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  // The background prefetch can load a failed roster again, which replaces the element.
  await expect(() => page.getByText(text).first().scrollIntoViewIfNeeded()).toPass();
  await captureScreen(page, name);
}

async function createBusyEvent(createUser: Parameters<typeof createOpenEvent>[0], domain: string) {
  const gate = await createOpenEvent(createUser, {
    title: 'Inter-house Robotics Final',
    certificateType: 'completion',
  });
  const add = (name: string, localPart: string) =>
    gate.addAttendee({ name, email: `${localPart}@${domain}` });
  const arrived = await add('Ana Núñez', 'ana.nunez');
  await gate.scanAtOtherGate(arrived);
  await gate.scanAtOtherGate(await add('ليلى حسن', 'layla.hassan'));
  await add('Liam Chen', 'liam.chen');
  await add('Liam Chen', 'liam.chen2');
  const longNamed = await add(LONG_NAME, 'm.featherstonehaugh');
  return { ...gate, add, arrived, longNamed, expected: await add('Maya Okafor', 'maya.okafor') };
}

test('scanner', async ({ createUser, openApp, school }) => {
  const gate = await createBusyEvent(createUser, school.domain);
  const page = await openApp(gate.staff, { path: gate.scannerPath });
  await captureWhenVisible(page, /Ready offline/, 'scanner-ready');

  await scanTicket(page, 'hello');
  await captureWhenVisible(page, 'Not a valid ticket', 'scanner-invalid');
  await scanTicket(page, gate.arrived.ticketCode);
  await captureWhenVisible(page, /Already checked in/, 'scanner-repeat');
  await setOffline(page, true);
  await scanTicket(page, gate.expected.ticketCode);
  await captureWhenVisible(page, 'Maya Okafor', 'scanner-offline');
  await scanTicket(page, gate.longNamed.ticketCode);
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await pressButton(page, 'Undo');
  await captureWhenVisible(page, 'Check-in undone', 'scanner-undone');

  await pressButton(page, 'Find by name');
  await page.getByLabel('Search attendees').fill('li');
  await captureWhenVisible(page, /liam\.chen/, 'scanner-lookup');
  await page.getByLabel('Search attendees').fill('zz');
  await captureWhenVisible(page, 'No one matches', 'scanner-lookup-no-matches');
});

test('scanner without camera permission', async ({ createUser, openApp, school }) => {
  const gate = await createBusyEvent(createUser, school.domain);
  const page = await openApp(gate.staff, { path: `${gate.scannerPath}?cameraPermission=blocked` });
  await captureWhenVisible(page, 'Camera access is off', 'scanner-permission-denied');

  await page.getByLabel('Search attendees').fill('maya');
  await pressButton(page, /^Check in Maya/);
  await captureWhenVisible(page, /Qualifying heats/, 'scanner-permission-denied-result');
});

test('attendees', async ({ createUser, openApp, school }) => {
  const gate = await createBusyEvent(createUser, school.domain);
  const page = await openApp(gate.staff, { path: gate.attendeesPath });
  await captureWhenVisible(page, /arrived$/, 'attendees');

  await pressButton(page, 'Export and print');
  await captureWhenVisible(page, 'Export CSV', 'attendees-export');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add walk-in');
  await expect(page.getByRole('dialog').getByText('Maya Okafor')).toBeAttached();
  await captureScreen(page, 'attendees-walk-in');
  await pressButton(page, 'Close');
  await page.getByLabel('Search attendees').fill('nunez');
  await captureWhenVisible(page, 'Ana Núñez', 'attendees-search');
  await pressButton(page, /^Ana Núñez/);
  await captureWhenVisible(page, 'Undo check-in', 'attendees-detail');
});

test('attendees with a conflict, offline', async ({ createUser, openApp, school }) => {
  const gate = await createBusyEvent(createUser, school.domain);
  await gate.expected.cancel();
  await gate.scanAtOtherGate(gate.expected);
  const page = await openApp(gate.staff, { path: gate.attendeesPath });
  await pressButton(page, 'Review');
  await captureWhenVisible(page, /Scanned by/, 'attendees-conflict');

  await pressButton(page, 'Close');
  await setOffline(page, true);
  await captureWhenVisible(page, '1 sync conflict', 'attendees-offline');
});

test('an event without registrations, before check-in opens', async ({ createUser, openApp }) => {
  const staff = await createUser({ role: 'staff', isAdmin: true });
  const event = await createPublishedEvent(staff, {
    title:
      'The Annual Inter-house Robotics, Engineering and Applied Mathematics Championship Final with Prize-giving and Exhibition',
    sessions: [buildSession(staff, '15:30', '17:30')],
  });
  const page = await openApp(staff, { path: `/events/${event.id}/attendees` });
  await captureWhenVisible(page, 'No one has registered', 'attendees-empty');

  await page.goto(`/events/${event.id}/scanner`);
  await captureWhenVisible(page, 'Check-in isn’t open yet', 'scanner-not-open');
});

test('loading and failing roster', async ({ createUser, openApp }) => {
  const gate = await createOpenEvent(createUser);
  const page = await openApp(gate.staff, {
    path: gate.attendeesPath,
    beforeLoad: (page) => stallRequests(page, ROSTER_PATH),
  });
  await captureWhenVisible(page, 'Attendees', 'attendees-loading');

  await failRequests(page, ROSTER_PATH);
  await page.reload();
  await captureWhenVisible(page, 'Couldn’t load the attendees', 'attendees-error');
  await page.goto(gate.scannerPath);
  await captureWhenVisible(page, /No attendee list/, 'scanner-no-roster');
});
