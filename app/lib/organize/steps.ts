import type { FormErrors } from '../formErrors';

import type { EventField, EventForm } from './eventForm';

export const STEP_NAMES = ['details', 'venue', 'sessions', 'registration', 'review'] as const;

export type StepName = (typeof STEP_NAMES)[number];

/** `label` is the field's name inside a sentence. */
const FIELDS: Record<EventField, { stepName: StepName; label: string }> = {
  title: { stepName: 'details', label: 'title' },
  description: { stepName: 'details', label: 'description' },
  categoryId: { stepName: 'details', label: 'category' },
  coverImageId: { stepName: 'details', label: 'cover photo' },
  venueId: { stepName: 'venue', label: 'venue' },
  audienceRoles: { stepName: 'venue', label: 'audience' },
  date: { stepName: 'sessions', label: 'date' },
  sessions: { stepName: 'sessions', label: 'sessions' },
  capacity: { stepName: 'registration', label: 'capacity' },
  registrationOpensAt: { stepName: 'registration', label: 'opening time' },
  registrationClosesAt: { stepName: 'registration', label: 'closing time' },
  certificateType: { stepName: 'registration', label: 'certificate' },
  certificateTemplate: { stepName: 'registration', label: 'certificate design' },
};

export const EVENT_FIELDS = Object.keys(FIELDS) as EventField[];

/** Returns the steps that have an error, in the wizard's order. */
export function findStepsWithErrors(errors: FormErrors<EventForm>): StepName[] {
  return STEP_NAMES.filter((stepName) =>
    EVENT_FIELDS.some((field) => errors[field] && FIELDS[field].stepName === stepName),
  );
}

/** `venue, date and capacity`. Names that are not fields of the form are left out. */
export function formatFieldList(fieldNames: readonly string[]): string {
  const fields = EVENT_FIELDS.filter((field) => fieldNames.includes(field));
  const labels = fields.map((field) => FIELDS[field].label);
  return [labels.slice(0, -1).join(', '), labels.at(-1)].filter(Boolean).join(' and ');
}

export function getAdjacentStep(stepName: StepName, offset: 1 | -1): StepName | undefined {
  return STEP_NAMES[STEP_NAMES.indexOf(stepName) + offset];
}
