import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useDuplicateEventMutation } from '@/api/eventEditing';
import type { EventSummary } from '@/api/events';
import { useTimeZone } from '@/api/useTimeZone';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { DateField } from '@/components/inputs/DateField';
import { Sheet } from '@/components/layout/Sheet';
import { Text } from '@/components/text/Text';
import { useDeviceServices } from '@/device';
import { getNextWeeklyDate } from '@/lib/organize/series';
import { getDateKey } from '@/lib/schoolTime';
import { useCurrentTime } from '@/lib/useCurrentTime';

import { getEventErrorMessage } from './eventErrorMessages';

interface DuplicateSheetProps {
  event: EventSummary;
  onClose: () => void;
}

export function DuplicateSheet({ event, onClose }: DuplicateSheetProps): ReactElement {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const today = getDateKey(useCurrentTime(), timeZone);
  const { createUuid } = useDeviceServices();
  const { mutate: duplicateEvent, isPending, error } = useDuplicateEventMutation(event.id);
  const [copyId] = useState(createUuid);
  const [date, setDate] = useState(
    event.startAt && getNextWeeklyDate(getDateKey(event.startAt, timeZone), today),
  );

  function openCopy(): void {
    onClose();
    navigation.navigate('EventEditor', { eventId: copyId });
  }

  return (
    <Sheet isOpen title="Duplicate" subtitle={event.title} onClose={onClose}>
      <Text tone="secondary">
        The copy is a draft with the same details and times, and no registrations.
      </Text>
      {date !== null && (
        <DateField label="Date of the copy" value={date} minimumDate={today} onChange={setDate} />
      )}
      {error && <Notice tone="danger" message={getEventErrorMessage(error)} />}
      <Button
        label="Create copy"
        className="mt-2"
        isLoading={isPending}
        onPress={() => duplicateEvent({ id: copyId, date }, { onSuccess: openCopy })}
      />
    </Sheet>
  );
}
