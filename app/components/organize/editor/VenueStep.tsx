import type { ReactElement } from 'react';

import { CheckboxRow } from '@/components/inputs/CheckboxRow';
import { Field } from '@/components/inputs/Field';
import { Card } from '@/components/layout/Card';
import { ListGroup } from '@/components/layout/ListGroup';
import { AUDIENCE_LABELS, AUDIENCE_ROLES, type AudienceRole } from '@/lib/organize/eventForm';

import type { StepProps } from './StepProps';
import { VenueClashNotice } from './VenueClashNotice';
import { VenueField } from './VenueField';

export function VenueStep(props: StepProps): ReactElement {
  const { form, errors, onChange } = props;

  function toggleRole(role: AudienceRole, isChecked: boolean): void {
    const otherRoles = form.audienceRoles.filter((otherRole) => otherRole !== role);
    onChange({ audienceRoles: isChecked ? [...otherRoles, role] : otherRoles });
  }

  return (
    <>
      <Card>
        <VenueField
          label="Venue"
          value={form.venueId}
          error={errors.venueId}
          onChange={(venueId) => onChange({ venueId })}
        />
      </Card>
      <VenueClashNotice {...props} />
      <Card>
        <Field
          label="Who can come"
          hint="Only these people see the event. Staff see every event."
          error={errors.audienceRoles}
        >
          <ListGroup>
            {AUDIENCE_ROLES.map((role) => (
              <CheckboxRow
                key={role}
                title={AUDIENCE_LABELS[role]}
                isChecked={form.audienceRoles.includes(role)}
                onChange={(isChecked) => toggleRole(role, isChecked)}
              />
            ))}
          </ListGroup>
        </Field>
      </Card>
    </>
  );
}
