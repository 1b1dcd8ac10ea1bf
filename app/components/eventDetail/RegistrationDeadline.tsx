import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement } from 'react';

import { useTimeZone } from '@/api/useTimeZone';
import { IconText } from '@/components/text/IconText';
import type { PartialEventDetail, RegistrationAvailability } from '@/lib/registrationAvailability';
import { formatDayAndTime } from '@/lib/schoolTime';
import { useCurrentTime } from '@/lib/useCurrentTime';

interface RegistrationDeadlineProps {
  event: PartialEventDetail;
  availability: RegistrationAvailability;
}

export function RegistrationDeadline({
  event,
  availability,
}: RegistrationDeadlineProps): ReactElement | null {
  const timeZone = useTimeZone();
  const nowMs = useCurrentTime();
  const isOpen = availability === 'open' || availability === 'waitlist';
  if (!isOpen || !event.registrationClosesAt) return null;
  return (
    <IconText icon={ClockIcon} className="-mt-1">
      Registration closes: {formatDayAndTime(event.registrationClosesAt, timeZone, nowMs)}
    </IconText>
  );
}
