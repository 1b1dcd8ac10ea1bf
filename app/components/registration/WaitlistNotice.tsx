import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { formatWaitlistPosition } from '@/lib/seatLabels';

import type { RegistrationForm } from './useRegistrationForm';

export function WaitlistNotice({ form }: { form: RegistrationForm }): ReactElement | null {
  if (!form.isForWaitlist || form.isChange) return null;
  return (
    <Notice
      tone="warning"
      icon={HourglassIcon}
      isAnnounced={false}
      title="This event is full"
      message={`You’ll be ${formatWaitlistPosition(form.event.waitlistedCount + 1)} for the next free seat.`}
    />
  );
}
