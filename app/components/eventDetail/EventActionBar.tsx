import { useNavigation } from '@react-navigation/native';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { hasFeature, isStaff, useCurrentUser } from '@/api/currentUser';
import { useIsOnline } from '@/api/online';
import type { Registration } from '@/api/registrations';
import { useTimeZone } from '@/api/useTimeZone';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { BottomBar } from '@/components/layout/BottomBar';
import { Text } from '@/components/text/Text';
import type { PartialEventDetail, RegistrationAvailability } from '@/lib/registrationAvailability';
import { formatDayAndTime } from '@/lib/schoolTime';
import { formatWaitlistPosition } from '@/lib/seatLabels';
import { useCurrentTime } from '@/lib/useCurrentTime';

const UNAVAILABLE_MESSAGES = {
  draft: 'Draft: only staff can see this',
  cancelled: 'Event cancelled',
  ended: 'This event has ended',
  closed: 'Registration has closed',
  not_open: 'Registration opens',
  sessions_full: 'Every session is full',
};

interface EventActionBarProps {
  event: PartialEventDetail;
  availability: RegistrationAvailability;
  registration: Registration | undefined;
  isLoading: boolean;
  /** Omitted until the event's sessions are known. */
  onRegister?: () => void;
}

function StatusMessage({ message, detail }: { message: string; detail?: string }): ReactElement {
  return (
    <View
      accessible
      className="min-h-large items-center justify-center rounded-control bg-field px-3 py-1.5"
    >
      <Text variant="label" tone="secondary" className="text-center">
        {message}
      </Text>
      {detail ? (
        <Text variant="supporting" tone="secondary" className="text-center">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

function MainAction({
  event,
  availability,
  registration,
  isLoading,
  onRegister,
}: EventActionBarProps): ReactElement {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const nowMs = useCurrentTime();
  const isOnline = useIsOnline();
  if (availability === 'cancelled' || availability === 'ended') {
    return <StatusMessage message={UNAVAILABLE_MESSAGES[availability]} />;
  }
  if (registration?.waitlistPosition) {
    return (
      <StatusMessage message={`You’re ${formatWaitlistPosition(registration.waitlistPosition)}`} />
    );
  }
  if (registration) {
    return (
      <Button
        label="My ticket"
        icon={QrCodeIcon}
        onPress={() => navigation.navigate('Ticket', { registrationId: registration.id })}
      />
    );
  }
  if (availability !== 'open' && availability !== 'waitlist') {
    const opensAt = availability === 'not_open' && event.registrationOpensAt;
    return (
      <StatusMessage
        message={UNAVAILABLE_MESSAGES[availability]}
        detail={opensAt ? formatDayAndTime(opensAt, timeZone, nowMs) : undefined}
      />
    );
  }
  if (!isOnline) return <StatusMessage message="Connect to register" />;
  return (
    <Button
      label={availability === 'waitlist' ? 'Join waitlist' : 'Register'}
      isLoading={isLoading}
      isDisabled={!onRegister && !isLoading}
      onPress={() => onRegister?.()}
    />
  );
}

export function EventActionBar(props: EventActionBarProps): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { status, chatChannelId } = props.event;
  const hasChat = hasFeature(user, 'chat');
  return (
    <BottomBar className="flex-row items-center">
      {/* Without chat, the channel is where staff post announcements. */}
      {(hasChat || isStaff(user)) && status !== 'draft' && (
        <IconButton
          icon={hasChat ? ChatCircleIcon : MegaphoneIcon}
          label={hasChat ? 'Open chat' : 'Announcements'}
          variant="outlined"
          size="large"
          shape="square"
          onPress={() => navigation.navigate('Channel', { channelId: chatChannelId })}
        />
      )}
      <View className="flex-1">
        <MainAction {...props} />
      </View>
    </BottomBar>
  );
}
