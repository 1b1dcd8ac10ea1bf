import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useCreateSeriesMutation } from '@/api/eventEditing';
import type { EventSummary } from '@/api/events';
import { useTimeZone } from '@/api/useTimeZone';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { useToast } from '@/components/feedback/useToast';
import { Chip } from '@/components/inputs/Chip';
import { DateField } from '@/components/inputs/DateField';
import { Field } from '@/components/inputs/Field';
import { SwitchRow } from '@/components/inputs/SwitchRow';
import { ListGroup } from '@/components/layout/ListGroup';
import { Sheet } from '@/components/layout/Sheet';
import { formatCount } from '@/lib/formatCount';
import { WEEKDAYS } from '@/lib/organize/series';
import { formatTime, getDateKey } from '@/lib/schoolTime';
import { useCurrentTime } from '@/lib/useCurrentTime';

import { getEventErrorMessage } from './eventErrorMessages';
import { SeriesDates } from './SeriesDates';
import { useSeriesPlan } from './useSeriesPlan';

interface SeriesSheetProps {
  event: EventSummary;
  startAt: string;
  onClose: () => void;
}

export function SeriesSheet({ event, startAt, onClose }: SeriesSheetProps): ReactElement {
  const timeZone = useTimeZone();
  const showToast = useToast();
  const plan = useSeriesPlan(getDateKey(startAt, timeZone), getDateKey(useCurrentTime(), timeZone));
  const { mutate: createSeries, isPending, error } = useCreateSeriesMutation(event);
  const isDraft = event.status === 'draft';
  const [shouldPublish, setShouldPublish] = useState(!isDraft);
  const countLabel = formatCount(plan.chosenDates.length, shouldPublish ? 'event' : 'draft');

  function finishSeries(): void {
    onClose();
    showToast(`${countLabel} ${shouldPublish ? 'published' : 'saved'}`);
  }

  return (
    <Sheet
      isOpen
      title="Repeat weekly"
      subtitle={`${event.title}, at ${formatTime(startAt, timeZone)}`}
      onClose={onClose}
    >
      <Field label="Repeat on">
        <View className="flex-row flex-wrap gap-x-2">
          {WEEKDAYS.map(({ label, dayIndex }) => (
            <Chip
              key={label}
              role="checkbox"
              label={label}
              isSelected={plan.dayIndexes.includes(dayIndex)}
              onPress={() => plan.toggleWeekday(dayIndex)}
            />
          ))}
        </View>
      </Field>
      <DateField
        label="Until"
        value={plan.endDate}
        minimumDate={plan.minimumEndDate}
        maximumDate={plan.maximumEndDate}
        onChange={plan.setEndDate}
      />
      <SeriesDates plan={plan} eventId={event.id} />
      <ListGroup>
        <SwitchRow
          title="Publish them together"
          subtitle={isDraft ? 'Also publishes this draft' : 'Otherwise they wait in Drafts'}
          isChecked={shouldPublish}
          onChange={setShouldPublish}
        />
      </ListGroup>
      {error && <Notice tone="danger" message={getEventErrorMessage(error)} />}
      <Button
        label={`${shouldPublish ? 'Publish' : 'Create'} ${countLabel}`}
        isLoading={isPending}
        isDisabled={plan.error !== undefined}
        onPress={() =>
          createSeries({ dates: plan.chosenDates, shouldPublish }, { onSuccess: finishSeries })
        }
      />
    </Sheet>
  );
}
