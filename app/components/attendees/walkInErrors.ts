import type { ErrorMessages } from '@/api/errorMessages';

export const WALK_IN_ERROR_MESSAGES: ErrorMessages = {
  offline: 'Connect to add a walk-in.',
  event_full: 'The event is full, so there’s no seat for a walk-in.',
  session_full: 'The session is full, so there’s no seat for a walk-in.',
  outside_audience: 'This event isn’t open to them.',
  outside_checkin_window: 'You can add walk-ins once check-in opens.',
};
