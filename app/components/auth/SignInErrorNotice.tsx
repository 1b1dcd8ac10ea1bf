import type { ReactElement } from 'react';

import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage, type ErrorMessages } from '@/api/errorMessages';
import { Notice } from '@/components/feedback/Notice';

const ERROR_MESSAGES: ErrorMessages = {
  offline: 'You’re offline. Connect to sign in.',
  temporarily_unavailable: 'Your school’s sign-in service isn’t answering. Try again in a moment.',
  access_denied: 'Sign-in was cancelled, or your school hasn’t allowed Belltower for your account.',
  sign_in_failed: 'Please try again. If it keeps happening, tell your school office.',
  account_deactivated: 'Your school has turned off this account. Ask the school office for help.',
  browser_unavailable: 'We couldn’t open a browser on this phone. Check that one is installed.',
  rate_limited: 'A lot of people are signing in right now. Try again in a few minutes.',
  not_found: 'This school is no longer listed. Choose your school again.',
};

export function SignInErrorNotice({ error }: { error: Error }): ReactElement {
  return hasErrorCode(error, 'school_mismatch') ? (
    <Notice
      tone="danger"
      title="Your account isn't part of this school"
      message="Check the school below, then choose the account that it gave you."
    />
  ) : (
    <Notice
      tone="danger"
      title="Couldn’t sign you in"
      message={getErrorMessage(error, ERROR_MESSAGES)}
    />
  );
}
