const SIGN_IN_CODE_ROLES = ['parent', 'attendee'];

/** Returns what the user loses by signing out, most serious first. */
export function getSignOutWarning(role: string, unsyncedScanCount: number): string {
  if (unsyncedScanCount > 0) {
    const subject =
      unsyncedScanCount === 1 ? '1 scan hasn’t' : `${unsyncedScanCount} scans haven’t`;
    return `${subject} synced yet. Scans stay on this phone, and sync only when you sign in here again.`;
  }
  const ticketWarning = 'Your tickets will be removed from this phone until you sign in again.';
  return SIGN_IN_CODE_ROLES.includes(role)
    ? `${ticketWarning} If you used a sign-in code, you’ll need a new one from the school.`
    : ticketWarning;
}
