import type { ReactElement } from 'react';

import { useIssueCertificatesMutation } from '@/api/certificates';
import { getErrorMessage } from '@/api/errorMessages';
import { useEventQuery } from '@/api/events';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { Text } from '@/components/text/Text';

import { CertificateIssueSummary } from './CertificateIssueSummary';

const ERROR_MESSAGES = {
  no_certificate_type: 'This event has no certificate. Choose one in the event editor first.',
  event_not_published: 'Drafts and cancelled events have no certificates.',
};

interface IssueCertificatesFormProps {
  eventId: string;
  onDone: () => void;
}

/** Asks for confirmation, since every recipient is notified, and then shows the result. */
export function IssueCertificatesForm({
  eventId,
  onDone,
}: IssueCertificatesFormProps): ReactElement {
  const { data: event } = useEventQuery(eventId);
  const {
    mutate: issueCertificates,
    data: result,
    error,
    isPending,
  } = useIssueCertificatesMutation();

  if (result) {
    return (
      <>
        <CertificateIssueSummary result={result} />
        <Button label="Done" onPress={onDone} />
      </>
    );
  }

  const condition = event?.certificateType === 'completion' ? 'is marked complete' : 'checked in';
  return (
    <>
      <Text tone="secondary">
        Everyone who {condition} gets a certificate and a notification. You can do this again later:
        nobody gets a second one.
      </Text>
      {error && <Notice tone="danger" message={getErrorMessage(error, ERROR_MESSAGES)} />}
      <Button
        label={error ? 'Try again' : 'Issue now'}
        isLoading={isPending}
        onPress={() => issueCertificates(eventId)}
      />
    </>
  );
}
