import type { EventDetail } from '@/api/events';
import type { FormErrors } from '@/lib/formErrors';
import type { EventForm } from '@/lib/organize/eventForm';
import type { StepName } from '@/lib/organize/steps';

export interface StepProps {
  eventId: string;
  /** The server's copy, which a new event lacks. */
  event: EventDetail | undefined;
  form: EventForm;
  errors: FormErrors<EventForm>;
  onChange: (changes: Partial<EventForm>) => void;
  onOpenStep: (stepName: StepName) => void;
}
