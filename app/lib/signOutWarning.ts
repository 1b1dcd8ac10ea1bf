import { formatCount } from './formatCount';

const SIGN_IN_CODE_ROLES = ['parent', 'attendee'];

/** Returns what the user loses by signing out, most serious first. */
export function getSignOutWarning(
  role: string,
  unsyncedScanCount: number,
  unsentMessageCount: number,
): string {
  const scanSubject =
    unsyncedScanCount === 1 ? '1 scan hasn’t' : `${unsyncedScanCount} scans haven’t`;
  return [
    unsentMessageCount > 0 &&
      `${formatCount(unsentMessageCount, 'unsent message')} will be deleted.`,
    unsyncedScanCount > 0
      ? `${scanSubject} synced yet. Scans stay on this phone, and sync only when you sign in here again.`
      : 'Your tickets will be removed from this phone until you sign in again.',
    SIGN_IN_CODE_ROLES.includes(role) &&
      'If you used a sign-in code, you’ll need a new one from the school.',
  ]
    .filter(Boolean)
    .join(' ');
}
