import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Registration } from '@/api/registrations';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { CertificateDownloadButton } from '@/components/certificates/CertificateDownloadButton';
import { Notice } from '@/components/feedback/Notice';
import { StatusPill } from '@/components/feedback/StatusPill';
import { Card } from '@/components/layout/Card';
import { getDetailedStatusPill } from '@/components/registration/registrationStatusPill';
import { useCancelRegistration } from '@/components/registration/useCancelRegistration';
import { Text } from '@/components/text/Text';
import { hasOwnSchedule, isScheduledRegistration } from '@/lib/registrationSchedule';

import { SessionTimeline } from './SessionTimeline';

interface RegistrationStatusCardProps {
  registration: Registration;
  isUpcoming: boolean;
  /** Omitted when there is nothing to choose from. */
  onChangeSessions?: () => void;
}

export function RegistrationStatusCard({
  registration,
  isUpcoming,
  onChangeSessions,
}: RegistrationStatusCardProps): ReactElement {
  const { cancelRegistration, isCancelling } = useCancelRegistration(registration);
  const { status, needsSessionChoice, certificateId } = registration;
  const isScheduleListed = onChangeSessions
    ? registration.sessions.length > 0
    : isScheduledRegistration(registration) && hasOwnSchedule(registration);
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="cardTitle">
          Your registration
        </Text>
        <StatusPill {...getDetailedStatusPill(registration)} />
      </View>
      {isUpcoming && needsSessionChoice && (
        <Notice
          tone="warning"
          isAnnounced={false}
          title="Choose your sessions again"
          message="One you picked is no longer available."
        />
      )}
      {isScheduleListed && <SessionTimeline sessions={registration.sessions} />}
      {isUpcoming && (onChangeSessions || status !== 'checked_in') && (
        <ButtonRow>
          {onChangeSessions && (
            <Button
              label="Change sessions"
              variant={needsSessionChoice ? 'primary' : 'tinted'}
              size="small"
              onPress={onChangeSessions}
            />
          )}
          {status !== 'checked_in' && (
            <Button
              label={status === 'waitlisted' ? 'Leave waitlist' : 'Cancel registration'}
              variant="secondary"
              size="small"
              isLoading={isCancelling}
              onPress={() => void cancelRegistration()}
            />
          )}
        </ButtonRow>
      )}
      {certificateId && (
        <CertificateDownloadButton
          certificateId={certificateId}
          eventTitle={registration.event.title}
        />
      )}
    </Card>
  );
}
