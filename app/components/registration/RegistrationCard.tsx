import { useNavigation } from '@react-navigation/native';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { hasFeature, useCurrentUser } from '@/api/currentUser';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Touchable } from '@/components/buttons/Touchable';
import { CertificateDownloadButton } from '@/components/certificates/CertificateDownloadButton';
import { StatusPill } from '@/components/feedback/StatusPill';
import { Card } from '@/components/layout/Card';
import { DateTile } from '@/components/layout/DateTile';
import { Text } from '@/components/text/Text';
import { joinDetails } from '@/lib/joinDetails';
import {
  getAttendanceTimes,
  getAttendanceVenue,
  type ScheduledRegistration,
} from '@/lib/registrationSchedule';
import {
  formatDay,
  formatInZone,
  formatTime,
  getDateKey,
  getRelativeDayName,
  getZoneLabel,
} from '@/lib/schoolTime';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { useIsLargeText } from '@/theme/fontScale';

import { getDetailedStatusPill } from './registrationStatusPill';

interface RegistrationCardProps {
  registration: ScheduledRegistration;
  isPast: boolean;
}

function UpcomingActions({
  registration,
}: Pick<RegistrationCardProps, 'registration'>): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { id, event, ticketCode, needsSessionChoice } = registration;

  function getButtonProps(label: string): {
    label: string;
    accessibilityLabel: string;
    size: 'medium';
  } {
    return { label, accessibilityLabel: `${label}, ${event.title}`, size: 'medium' };
  }

  return (
    <ButtonRow>
      {ticketCode !== null && (
        <Button
          {...getButtonProps('My ticket')}
          icon={QrCodeIcon}
          onPress={() => navigation.navigate('Ticket', { registrationId: id })}
        />
      )}
      {ticketCode !== null && !needsSessionChoice && hasFeature(user, 'chat') ? (
        <Button
          {...getButtonProps('Open chat')}
          variant="secondary"
          onPress={() => navigation.navigate('Channel', { channelId: event.chatChannelId })}
        />
      ) : (
        <Button
          {...getButtonProps(
            ticketCode !== null && needsSessionChoice ? 'Choose sessions' : 'View event',
          )}
          variant="secondary"
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        />
      )}
    </ButtonRow>
  );
}

export function RegistrationCard({ registration, isPast }: RegistrationCardProps): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isLargeText = useIsLargeText();
  const nowMs = useCurrentTime();
  const { timezone } = user.school;
  const { event, certificateId } = registration;
  const { startAt } = getAttendanceTimes(registration);
  const statusPill = getDetailedStatusPill(registration);
  const day = formatDay(startAt, timezone, nowMs);
  // The date tile has the day of the month.
  const weekday =
    getRelativeDayName(startAt, timezone, nowMs) ?? formatInZone(startAt, timezone, 'EEEE');
  const details = joinDetails(
    formatTime(startAt, timezone),
    getZoneLabel(startAt, timezone),
    getAttendanceVenue(registration)?.name,
  );
  return (
    <Card className="gap-3">
      <Touchable
        aria-label={[event.title, statusPill.label, day, details].join(', ')}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        className="flex-row gap-3"
      >
        {!isLargeText && (
          <DateTile dateKey={getDateKey(startAt, timezone)} tone={isPast ? 'neutral' : 'primary'} />
        )}
        <View className="flex-1 gap-1">
          <StatusPill {...statusPill} />
          <Text variant="cardTitle">{event.title}</Text>
          <Text variant="supporting" tone="secondary">
            {isLargeText ? day : weekday}, {details}
          </Text>
        </View>
      </Touchable>
      {!isPast && <UpcomingActions registration={registration} />}
      {certificateId && (
        <CertificateDownloadButton
          certificateId={certificateId}
          eventTitle={event.title}
          size="medium"
        />
      )}
    </Card>
  );
}
