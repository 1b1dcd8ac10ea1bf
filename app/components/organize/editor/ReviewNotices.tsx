import type { ReactElement } from 'react';

import { createEventForm } from '@/api/eventFormMapping';
import { useTimeZone } from '@/api/useTimeZone';
import { Notice } from '@/components/feedback/Notice';
import { convertToWallTime, type EventField } from '@/lib/organize/eventForm';
import { findChangedFields } from '@/lib/organize/formChanges';
import { findStepsWithErrors, formatFieldList } from '@/lib/organize/steps';
import { findMissingFields, getEventEnd, isAtOrAfter } from '@/lib/organize/validation';
import { useCurrentTime } from '@/lib/useCurrentTime';

import type { StepProps } from './StepProps';

const NOTIFYING_FIELDS: EventField[] = ['date', 'sessions', 'venueId'];

/** What the organizer should know before saving or publishing. */
export function ReviewNotices({ event, form, onOpenStep }: StepProps): ReactElement {
  const timeZone = useTimeZone();
  const now = convertToWallTime(useCurrentTime(), timeZone);
  const missingFields = findMissingFields(form);
  const [incompleteStepName] = findStepsWithErrors(missingFields);
  const hasEnded = isAtOrAfter(now, getEventEnd(form));
  const changedFields = event?.takenSeatCount
    ? findChangedFields(createEventForm(event, timeZone), form)
    : [];
  return (
    <>
      {incompleteStepName && (
        <Notice
          tone="warning"
          title="Not ready to publish"
          message={`Add the ${formatFieldList(Object.keys(missingFields))}.`}
          action={{ label: 'Add what’s missing', onPress: () => onOpenStep(incompleteStepName) }}
        />
      )}
      {hasEnded && (
        <Notice
          tone="warning"
          title="This time has passed"
          message="A published event that has ended moves to Past and can no longer be edited."
        />
      )}
      {!hasEnded && isAtOrAfter(now, form.registrationClosesAt) && (
        <Notice tone="warning" message="The closing time has passed, so nobody can register." />
      )}
      {changedFields.some((field) => NOTIFYING_FIELDS.includes(field)) && (
        <Notice message="When you save, we’ll notify everyone whose time or venue changes." />
      )}
    </>
  );
}
