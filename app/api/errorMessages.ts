import { ApiError, type ConnectionErrorCode } from './ApiError';

/** The user's words for each error code that an area expects. */
export type ErrorMessages = Record<string, string | ((error: ApiError) => string)>;

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES_BY_CODE: ErrorMessages = {
  ...({
    offline: 'You’re offline. Connect and try again.',
    timeout: 'This is taking too long. Check your connection and try again.',
    network_error: 'We can’t reach Belltower. Check your connection and try again.',
  } satisfies Record<ConnectionErrorCode, string>),
  feature_disabled: 'Your school has turned this off.',
};

const MESSAGES_BY_STATUS: Record<number, string> = {
  401: 'You’ve been signed out. Please sign in again.',
  403: 'Your account isn’t allowed to do this.',
  404: 'This is no longer available.',
  409: 'Something has changed in the meantime. Refresh and try again.',
  413: 'That’s too large to send.',
  422: 'Check what you entered and try again.',
  429: 'Too many attempts. Wait a moment and try again.',
  503: 'Belltower is busy right now. Try again in a moment.',
};

/** Returns text for the user. It never returns `error.message`, which is written for programmers. */
export function getErrorMessage(error: unknown, messagesByCode: ErrorMessages = {}): string {
  if (!(error instanceof ApiError)) return FALLBACK_MESSAGE;
  const message =
    messagesByCode[error.code] ??
    MESSAGES_BY_CODE[error.code] ??
    MESSAGES_BY_STATUS[error.status ?? 0] ??
    FALLBACK_MESSAGE;
  return typeof message === 'function' ? message(error) : message;
}
