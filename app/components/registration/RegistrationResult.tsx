import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Registration } from '@/api/registrations';
import { Button } from '@/components/buttons/Button';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { Icon } from '@/components/icons/Icon';
import { Text } from '@/components/text/Text';
import { isScheduledRegistration } from '@/lib/registrationSchedule';
import { formatWaitlistPosition } from '@/lib/seatLabels';
import { CONTAINER_TONES } from '@/theme/tones';

import { AttendanceSummary } from './AttendanceSummary';
import { ReminderPrompt } from './ReminderPrompt';
import { useAddToCalendar } from './useAddToCalendar';

interface RegistrationResultProps {
  registration: Registration;
  onOpenTicket: () => void;
  onDone: () => void;
}

export function RegistrationResult({
  registration,
  onOpenTicket,
  onDone,
}: RegistrationResultProps): ReactElement {
  const addToCalendar = useAddToCalendar();
  const { waitlistPosition } = registration;
  const isWaitlisted = waitlistPosition !== null;
  const { className, contentTone } = CONTAINER_TONES[isWaitlisted ? 'warning' : 'success'];
  const title = isWaitlisted ? 'You’re on the waitlist' : 'You’re registered';
  const message = isWaitlisted
    ? `You’re ${formatWaitlistPosition(waitlistPosition)}. If a seat opens, it’s yours and we’ll let you know.`
    : 'Your ticket is saved on this phone.';
  useAnnouncement(`${title}. ${message}`);
  const attendance = isScheduledRegistration(registration) ? registration : undefined;
  return (
    <View className="gap-3">
      <View className="items-center gap-1.5 pb-2">
        <View className={`mb-2 h-20 w-20 items-center justify-center rounded-full ${className}`}>
          <Icon
            icon={isWaitlisted ? HourglassIcon : CheckCircleIcon}
            size="hero"
            tone={contentTone}
            weight="fill"
          />
        </View>
        <Text role="heading" variant="sheetTitle" className="text-center">
          {title}
        </Text>
        <Text tone="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {attendance && <AttendanceSummary attendance={attendance} />}
      <ReminderPrompt isWaitlisted={isWaitlisted} />
      {isWaitlisted ? (
        <Button label="Done" onPress={onDone} />
      ) : (
        <Button label="View ticket" icon={QrCodeIcon} onPress={onOpenTicket} />
      )}
      {attendance && !isWaitlisted && (
        <Button
          label="Add to calendar"
          variant="secondary"
          icon={CalendarPlusIcon}
          onPress={() => addToCalendar(attendance)}
        />
      )}
    </View>
  );
}
