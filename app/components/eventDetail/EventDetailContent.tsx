import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { isStaff, useCurrentUser } from '@/api/currentUser';
import type { useEventQuery } from '@/api/events';
import { findActiveRegistration, useRegistrationsQuery } from '@/api/registrations';
import { Notice } from '@/components/feedback/Notice';
import { RegistrationSheet } from '@/components/registration/RegistrationSheet';
import { Text } from '@/components/text/Text';
import { hasAppointmentSlots } from '@/lib/appointmentSlots';
import {
  getRegistrationAvailability,
  type PartialEventDetail,
} from '@/lib/registrationAvailability';
import { useCurrentTime } from '@/lib/useCurrentTime';

import { Announcements } from './Announcements';
import { CapacityBar } from './CapacityBar';
import { CoverLayout } from './CoverLayout';
import { EventActionBar } from './EventActionBar';
import { EventFacts } from './EventFacts';
import { EventSchedule } from './EventSchedule';
import { MissingDetail } from './MissingDetail';
import { RegistrationDeadline } from './RegistrationDeadline';
import { RegistrationStatusCard } from './RegistrationStatusCard';
import { StaffActions } from './StaffActions';

interface EventDetailContentProps {
  event: PartialEventDetail;
  detailQuery: ReturnType<typeof useEventQuery>;
}

export function EventDetailContent({ event, detailQuery }: EventDetailContentProps): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const registrationsQuery = useRegistrationsQuery();
  const availability = getRegistrationAvailability(event, useCurrentTime());
  const [sheet, setSheet] = useState({ isOpen: false, openCount: 0 });

  const detail = detailQuery.data && { ...detailQuery.data, ...event };
  const registration = findActiveRegistration(registrationsQuery.data, event.id);
  const isUpcoming = availability !== 'ended' && availability !== 'cancelled';
  const canChangeSessions =
    detail && (detail.sessions.length > 1 || registration?.needsSessionChoice);

  function openSessionChoice(): void {
    if (hasAppointmentSlots(event.sessions ?? []))
      navigation.navigate('SlotPicker', { eventId: event.id });
    else setSheet({ isOpen: true, openCount: sheet.openCount + 1 });
  }

  return (
    <>
      <CoverLayout
        event={event}
        onRefresh={() => Promise.all([detailQuery.refetch(), registrationsQuery.refetch()])}
      >
        <View className="gap-1">
          {event.category && (
            <Text variant="eyebrow" tone="primary">
              {event.category.name}
            </Text>
          )}
          <Text role="heading" variant="title">
            {event.title}
          </Text>
        </View>
        {availability === 'cancelled' && (
          <Notice
            tone="danger"
            isAnnounced={false}
            title="This event was cancelled"
            message={event.cancellationReason || 'Tickets for it are no longer valid.'}
          />
        )}
        {isStaff(user) && <StaffActions event={event} />}
        <EventFacts
          event={event}
          chosenSessions={registration?.sessions ?? []}
          isUpcoming={isUpcoming}
        />
        {event.description ? (
          <Text selectable tone="secondary">
            {event.description}
          </Text>
        ) : null}
        {isUpcoming && <CapacityBar event={event} />}
        {!registration && <RegistrationDeadline event={event} availability={availability} />}
        <Announcements announcements={event.announcements ?? []} />
        {registration && (
          <RegistrationStatusCard
            registration={registration}
            isUpcoming={isUpcoming}
            onChangeSessions={canChangeSessions ? openSessionChoice : undefined}
          />
        )}
        {detail ? (
          <EventSchedule sessions={detail.sessions} isUpcoming={isUpcoming} />
        ) : (
          <MissingDetail query={detailQuery} />
        )}
      </CoverLayout>
      <EventActionBar
        event={event}
        availability={availability}
        registration={registration}
        isLoading={detailQuery.isLoading || registrationsQuery.isLoading}
        onRegister={detail && openSessionChoice}
      />
      {detail && sheet.openCount > 0 && (
        <RegistrationSheet
          key={sheet.openCount}
          event={detail}
          isOpen={sheet.isOpen}
          onClose={() => setSheet((current) => ({ ...current, isOpen: false }))}
        />
      )}
    </>
  );
}
