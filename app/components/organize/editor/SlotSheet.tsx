import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/buttons/Button';
import { FieldRow } from '@/components/inputs/FieldRow';
import { FormTextField } from '@/components/inputs/FormTextField';
import { SwitchRow } from '@/components/inputs/SwitchRow';
import { useSheetForm } from '@/components/inputs/useSheetForm';
import { ListGroup } from '@/components/layout/ListGroup';
import { Sheet } from '@/components/layout/Sheet';
import { useDeviceServices } from '@/device';
import { formatCount } from '@/lib/formatCount';
import type { SessionForm } from '@/lib/organize/eventForm';
import {
  DEFAULT_SLOT_PLAN,
  generateSlots,
  listSlotTimes,
  parseHostNames,
  validateSlotPlan,
  type SlotPlan,
} from '@/lib/organize/slots';

import { TimeSpanFields } from './TimeSpanFields';
import { useZoneHint } from './useZoneHint';

interface SlotSheetProps {
  /** The sessions that the event already has. */
  sessions: SessionForm[];
  onAdd: (slots: SessionForm[]) => void;
  onClose: () => void;
}

export function SlotSheet({ sessions, onAdd, onClose }: SlotSheetProps): ReactElement {
  const { createUuid } = useDeviceServices();
  const zoneHint = useZoneHint();
  const { control, setValue, handleSubmit, requestClose } = useSheetForm<SlotPlan>({
    defaultValues: DEFAULT_SLOT_PLAN,
    validate: (values) => validateSlotPlan(values, sessions),
    onClose,
  });
  const plan = { ...DEFAULT_SLOT_PLAN, ...useWatch({ control }) };
  const spans = listSlotTimes(plan);
  const slotCount = spans.length * parseHostNames(plan.hostNames).length;
  const startTimes = spans.map(({ startTime }) => startTime);
  const shownTimes =
    startTimes.length > 4 ? [...startTimes.slice(0, 3), '…', startTimes.at(-1)] : startTimes;
  return (
    <Sheet isOpen title="Appointment slots" subtitle={zoneHint} onClose={requestClose}>
      <FormTextField
        control={control}
        name="hostNames"
        label="Hosts"
        placeholder="One name on each line"
        autoCapitalize="words"
        autoCorrect={false}
        multiline
      />
      <FormTextField control={control} name="title" label="Slot title" />
      <TimeSpanFields
        span={plan}
        onChange={(name, time) => setValue(name, time, { shouldDirty: true })}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="lengthMinutes"
          label="Minutes per slot"
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="capacity"
          label="Seats per slot"
          inputMode="numeric"
        />
      </FieldRow>
      <ListGroup
        footnote={
          spans.length > 0
            ? `${formatCount(spans.length, 'slot')} for each host: ${shownTimes.join(', ')}`
            : undefined
        }
      >
        <SwitchRow
          title="Five-minute gap"
          subtitle="Lets one person book slots in a row"
          isChecked={plan.hasBuffer}
          onChange={(hasBuffer) => setValue('hasBuffer', hasBuffer, { shouldDirty: true })}
        />
      </ListGroup>
      <Button
        label={slotCount > 0 ? `Add ${formatCount(slotCount, 'slot')}` : 'Add slots'}
        onPress={handleSubmit((values) => onAdd(generateSlots(values, createUuid)))}
      />
    </Sheet>
  );
}
