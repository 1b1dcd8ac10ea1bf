import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/inputs/Chip';
import { DateField } from '@/components/inputs/DateField';
import { Field } from '@/components/inputs/Field';
import { FieldRow } from '@/components/inputs/FieldRow';
import { TimeField } from '@/components/inputs/TimeField';
import type { WallTime } from '@/lib/organize/eventForm';

import { useZoneHint } from './useZoneHint';

interface RegistrationTimeFieldProps {
  label: string;
  /** Says what applies while no time is set. */
  defaultLabel: string;
  value: WallTime | null;
  suggestedValue: WallTime;
  error: string | undefined;
  onChange: (value: WallTime | null) => void;
}

export function RegistrationTimeField({
  label,
  defaultLabel,
  value,
  suggestedValue,
  error,
  onChange,
}: RegistrationTimeFieldProps): ReactElement {
  const zoneHint = useZoneHint();
  return (
    <Field label={label} error={error} hint={value ? zoneHint : undefined}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        <Chip label={defaultLabel} isSelected={value === null} onPress={() => onChange(null)} />
        <Chip
          label="At a set time"
          isSelected={value !== null}
          onPress={() => onChange(value ?? suggestedValue)}
        />
      </View>
      {value && (
        <FieldRow>
          <DateField
            label="Date"
            value={value.date}
            onChange={(date) => onChange({ ...value, date })}
          />
          <TimeField
            label="Time"
            value={value.time}
            onChange={(time) => onChange({ ...value, time })}
          />
        </FieldRow>
      )}
    </Field>
  );
}
