import type { ReactElement } from 'react';

import { hasFeature, useCurrentUser } from '@/api/currentUser';
import { useTimeZone } from '@/api/useTimeZone';
import { TextField } from '@/components/inputs/TextField';
import { Card } from '@/components/layout/Card';
import { formatCount } from '@/lib/formatCount';
import { mergeTimeSpans } from '@/lib/organize/clockTime';
import { getDateKey } from '@/lib/schoolTime';
import { useCurrentTime } from '@/lib/useCurrentTime';

import { CertificateFields } from './CertificateFields';
import { RegistrationTimeField } from './RegistrationTimeField';
import type { StepProps } from './StepProps';

const SUGGESTED_OPENING_TIME = '08:00';
const SUGGESTED_CLOSING_TIME = '18:00';

export function RegistrationStep(props: StepProps): ReactElement {
  const { event, form, errors, onChange } = props;
  const hasCertificates = hasFeature(useCurrentUser(), 'certificates');
  const today = getDateKey(useCurrentTime(), useTimeZone());
  const closingTime =
    form.sessions.length > 0 ? mergeTimeSpans(form.sessions).startTime : SUGGESTED_CLOSING_TIME;
  const capacityHint = event?.waitlistedCount
    ? `${formatCount(event.waitlistedCount, 'person is', 'people are')} waiting. New seats go to them first.`
    : 'Once it’s full, people join a waitlist.';
  return (
    <>
      <Card>
        <TextField
          label="Capacity"
          placeholder="Number of seats"
          inputMode="numeric"
          hint={capacityHint}
          value={form.capacity}
          error={errors.capacity}
          onChangeText={(capacity) => onChange({ capacity })}
        />
      </Card>
      <Card className="gap-4">
        <RegistrationTimeField
          label="Registration opens"
          defaultLabel="When published"
          value={form.registrationOpensAt}
          suggestedValue={{ date: today, time: SUGGESTED_OPENING_TIME }}
          error={errors.registrationOpensAt}
          onChange={(registrationOpensAt) => onChange({ registrationOpensAt })}
        />
        <RegistrationTimeField
          label="Registration closes"
          defaultLabel="When it ends"
          value={form.registrationClosesAt}
          suggestedValue={{ date: form.date || today, time: closingTime }}
          error={errors.registrationClosesAt}
          onChange={(registrationClosesAt) => onChange({ registrationClosesAt })}
        />
      </Card>
      {hasCertificates && (
        <Card className="gap-4">
          <CertificateFields {...props} />
        </Card>
      )}
    </>
  );
}
