import { captureScreen, expect, failRequests, test } from '../support';
import { createEndedEvent, getVerificationUrl, issueCertificates } from '../support/certificates';
import { API_URL } from '../support/environment';
import { buildSession, createPublishedEvent } from '../support/events';
import { chooseMenuAction, ORGANIZER, pressButton } from '../support/organize';

test('issuing', async ({ createUser, openApp }) => {
  const createUsers = (...names: string[]) =>
    Promise.all(names.map((name) => createUser({ name })));
  const staff = await createUser(ORGANIZER);
  await createEndedEvent(
    staff,
    await createUsers('Maya Okafor', '李小明', 'សុខា'),
    await createUsers('ليلى حسن', 'Leo Fischer'),
  );
  const page = await openApp(staff, { path: '/organize' });
  await page.getByRole('tab', { name: /^Past/ }).click();

  await pressButton(page, 'Issue certificates');
  await page.getByRole('button', { name: 'Issue now' }).click({ trial: true });
  await captureScreen(page, 'certificates-confirm');
  await pressButton(page, 'Issue now');
  await expect(page.getByText('2 certificates issued')).toBeInViewport();
  await page.getByRole('button', { name: 'Close' }).click({ trial: true });
  await captureScreen(page, 'certificates-result');
});

test('download and verification', async ({ createUser, openApp }) => {
  const [staff, student] = await Promise.all([createUser(ORGANIZER), createUser()]);
  await issueCertificates(staff, (await createEndedEvent(staff, [student])).id);
  const page = await openApp(student, { path: '/my-events' });
  await failRequests(page, /\/file$/);

  await page.getByRole('tab', { name: /^Past/ }).click();
  await pressButton(page, /^Download certificate/);
  await page.getByRole('button', { name: /^Try again/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'certificate-download-error');

  await page.goto(await getVerificationUrl(student));
  await captureScreen(page, 'verification-valid');
  await page.goto(`${API_URL}/verify/AAAA-AAAA-AAAA-AAAA`);
  await captureScreen(page, 'verification-unknown');
});

test('printouts', async ({ createUser, openApp }) => {
  const staff = await createUser(ORGANIZER);
  const sessions = ['Ms Raman', 'Mr Adeyemi'].map((hostName) =>
    buildSession(staff, '16:00', '16:10', { hostName }),
  );
  const event = await createPublishedEvent(staff, { title: 'Parents’ evening', sessions });
  const page = await openApp(staff, { path: '/organize' });
  await failRequests(page, /\.pdf$/);

  await chooseMenuAction(page, event.title, 'Print or share');
  await page.getByRole('button', { name: /^Attendee list/ }).click({ trial: true });
  await captureScreen(page, 'printouts');
  await pressButton(page, /^Attendee list/);
  await page.getByRole('button', { name: 'Try again' }).click({ trial: true });
  await captureScreen(page, 'printouts-error');
});
