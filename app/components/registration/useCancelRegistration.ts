import { getErrorMessage, type ErrorMessages } from '@/api/errorMessages';
import { useCancelRegistrationMutation } from '@/api/registrationMutations';
import type { Registration } from '@/api/registrations';
import type { ConfirmOptions } from '@/components/feedback/ConfirmDialog';
import { useConfirm } from '@/components/feedback/useConfirm';
import { useToast } from '@/components/feedback/useToast';

const UNCONFIRMED_MESSAGE =
  'We couldn’t confirm the cancellation. Check your connection and try again.';

const ERROR_MESSAGES: ErrorMessages = {
  offline: 'Connect to cancel your registration.',
  timeout: UNCONFIRMED_MESSAGE,
  network_error: UNCONFIRMED_MESSAGE,
  already_checked_in: 'You’ve already checked in, so this can’t be cancelled.',
  rate_limited:
    'You’ve cancelled a lot in the last hour, so this one is still booked. Try again later.',
  registration_closed: 'This event is over, so this can’t be cancelled.',
};

const SEAT_CONFIRMATION: ConfirmOptions = {
  title: 'Cancel your registration?',
  message: 'Your ticket will stop working, and your seat will go to someone else.',
  confirmLabel: 'Give up my seat',
  cancelLabel: 'Keep my seat',
  isDestructive: true,
};

const WAITLIST_CONFIRMATION: ConfirmOptions = {
  title: 'Leave the waitlist?',
  message: 'If you join again, you’ll go to the back of the line.',
  confirmLabel: 'Give up my place',
  cancelLabel: 'Keep my place',
  isDestructive: true,
};

interface Cancellation {
  cancelRegistration: () => Promise<void>;
  isCancelling: boolean;
}

export function useCancelRegistration(registration: Registration): Cancellation {
  const confirm = useConfirm();
  const showToast = useToast();
  const mutation = useCancelRegistrationMutation();
  const isWaitlisted = registration.status === 'waitlisted';

  async function cancelRegistration(): Promise<void> {
    if (!(await confirm(isWaitlisted ? WAITLIST_CONFIRMATION : SEAT_CONFIRMATION))) return;
    // mutate's own callbacks would not run, because success unmounts the caller.
    await mutation.mutateAsync(registration).then(
      () => showToast(isWaitlisted ? 'You’ve left the waitlist' : 'Registration cancelled'),
      (error: unknown) => showToast(getErrorMessage(error, ERROR_MESSAGES), 'danger'),
    );
  }

  return { cancelRegistration, isCancelling: mutation.isPending };
}
