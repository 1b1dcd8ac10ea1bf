import { getDeadlineStatus } from '@/lib/deletionDeadline';
import { getRoleLabel } from '@/lib/roleLabels';
import { normalizeSignInCode } from '@/lib/signInCode';
import { getSignOutWarning } from '@/lib/signOutWarning';

test.each([
  ['pending', 8, '8 days left', 'neutral'],
  ['pending', 1, '1 day left', 'warning'],
  ['pending', 0, 'Due today', 'warning'],
  ['overdue', 0, 'Overdue', 'danger'],
  ['overdue', -3, 'Overdue by 3 days', 'danger'],
])('a %s request with daysLeft=%d reads "%s"', (status, daysLeft, label, tone) => {
  expect(getDeadlineStatus({ status, daysLeft })).toEqual({ label, tone });
});

test('the admin flag replaces the staff label', () => {
  expect(getRoleLabel({ role: 'staff', isAdmin: true })).toBe('Admin');
});

test('a sign-in code loses its separators and letter case', () => {
  expect(normalizeSignInCode(' 7kq2–m9xd 40tb\n')).toBe('7KQ2M9XD40TB');
});

test('the sign-out warning counts unsynced scans', () => {
  expect(getSignOutWarning('staff', 3, 0)).toMatch(/^3 scans haven’t synced yet/);
});

test('only roles that can use a sign-in code are warned about needing a new one', () => {
  expect(getSignOutWarning('parent', 0, 0)).toContain('sign-in code');
  expect(getSignOutWarning('student', 0, 0)).not.toContain('sign-in code');
});

test('the sign-out warning counts unsent chat messages', () => {
  expect(getSignOutWarning('student', 0, 2)).toMatch(/^2 unsent messages will be deleted/);
});
