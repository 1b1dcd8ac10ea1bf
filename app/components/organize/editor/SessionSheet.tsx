import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { FieldRow } from '@/components/inputs/FieldRow';
import { FormTextField } from '@/components/inputs/FormTextField';
import { useSheetForm } from '@/components/inputs/useSheetForm';
import { Sheet } from '@/components/layout/Sheet';
import { formatCount } from '@/lib/formatCount';
import type { SessionForm } from '@/lib/organize/eventForm';
import { validateSession } from '@/lib/organize/validation';

import { TimeSpanFields } from './TimeSpanFields';
import { useZoneHint } from './useZoneHint';
import { VenueField } from './VenueField';

interface SessionSheetProps {
  session: SessionForm;
  takenSeatCount: number;
  onSave: (session: SessionForm) => void;
  /** `null` for a session that the event does not have yet. */
  onRemove: (() => void) | null;
  onClose: () => void;
}

export function SessionSheet({
  session,
  takenSeatCount,
  onSave,
  onRemove,
  onClose,
}: SessionSheetProps): ReactElement {
  const zoneHint = useZoneHint();
  const { control, setValue, handleSubmit, requestClose } = useSheetForm<SessionForm>({
    defaultValues: session,
    validate: (values) => validateSession(values, takenSeatCount),
    onClose,
  });
  const [startTime, endTime, venueId] = useWatch({
    control,
    name: ['startTime', 'endTime', 'venueId'],
  });
  return (
    <Sheet
      isOpen
      title={onRemove ? 'Edit session' : 'New session'}
      subtitle={zoneHint}
      onClose={requestClose}
    >
      {takenSeatCount > 0 && (
        <Notice
          isAnnounced={false}
          message={`${formatCount(takenSeatCount, 'person has', 'people have')} booked this. We’ll tell them if its time or venue changes.`}
        />
      )}
      <FormTextField control={control} name="title" label="Session title" />
      <TimeSpanFields
        span={{ startTime, endTime }}
        onChange={(name, time) => setValue(name, time, { shouldDirty: true })}
      />
      <VenueField
        label="Session venue"
        emptyLabel="Same as the event"
        value={venueId}
        onChange={(id) => setValue('venueId', id, { shouldDirty: true })}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="capacity"
          label="Seats"
          placeholder="No limit"
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="hostName"
          label="Host"
          placeholder="Optional"
          autoCapitalize="words"
        />
      </FieldRow>
      <Button
        label={onRemove ? 'Update session' : 'Add session'}
        className="mt-2"
        onPress={handleSubmit(onSave)}
      />
      {onRemove && (
        <Button label="Remove session" variant="dangerText" size="medium" onPress={onRemove} />
      )}
    </Sheet>
  );
}
