import { fireEvent, screen } from '@testing-library/react-native';

import type { CertificateSkipReason } from '@/api/certificates';
import { IssueCertificatesButton } from '@/components/certificates/IssueCertificatesButton';
import { enqueueScan } from '@/stores/scanQueue';
import { buildScan, listSentBatches, respondToSync, staff } from '@test/checkin/support';
import { buildStaffUser } from '@test/factories/users';
import { fakeApi } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

const ISSUE_PATH = '/events/{event_id}/certificates';

function respondWithSkippedNames(reason: CertificateSkipReason) {
  const skippedRegistrations = [...'ABCDEFG'].map((name) => ({
    registrationId: name,
    name,
    reason,
  }));
  fakeApi.respond('post', ISSUE_PATH, { issuedCount: 2, skippedRegistrations });
}

async function issueCertificates() {
  await renderScreen(<IssueCertificatesButton eventId="event-1" />, { user: buildStaffUser() });
  fireEvent.press(screen.getByRole('button', { name: 'Issue certificates' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Issue now' }));
}

test('the result counts issued and skipped attendees', async () => {
  respondWithSkippedNames('not_checked_in');

  await issueCertificates();

  expect(await screen.findByText('2 certificates issued')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '7 skipped' })).toBeOnTheScreen();
});

test.each([
  ['not_checked_in', 'A, B, C, D, E and 2 more'],
  ['unprintable_name', 'A, B, C, D, E, F, G'],
] as const)('attendees skipped for %s are listed as "%s"', async (reason, expectedText) => {
  respondWithSkippedNames(reason);

  await issueCertificates();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a dropped connection can be retried', async () => {
  fakeApi.disconnect('post', ISSUE_PATH);
  await issueCertificates();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  fakeApi.respond('post', ISSUE_PATH, { issuedCount: 1, skippedRegistrations: [] });

  fireEvent.press(retryButton);

  expect(await screen.findByText('1 certificate issued')).toBeOnTheScreen();
});

test('an event without a certificate type says what to do', async () => {
  fakeApi.fail('post', ISSUE_PATH, { status: 409, error: 'no_certificate_type' });

  await issueCertificates();

  expect(await screen.findByText(/Choose one in the event editor/)).toBeOnTheScreen();
});

test('queued scans are synced for issuing', async () => {
  const scan = buildScan();
  respondToSync();
  respondWithSkippedNames('not_checked_in');
  await renderScreen(<IssueCertificatesButton eventId="event-1" />, { user: staff });
  await enqueueScan(staff.id, scan);

  fireEvent.press(screen.getByRole('button', { name: 'Issue certificates' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Issue now' }));

  await screen.findByText('2 certificates issued');
  expect(listSentBatches()).toEqual([[scan]]);
});
