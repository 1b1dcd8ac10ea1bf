import type { ReactElement } from 'react';

import { FieldRow } from '@/components/inputs/FieldRow';
import { TimeField } from '@/components/inputs/TimeField';
import { moveEndTime, type TimeSpan } from '@/lib/organize/clockTime';
import { validateEndTime } from '@/lib/organize/validation';

interface TimeSpanFieldsProps {
  span: TimeSpan;
  onChange: (name: keyof TimeSpan, time: string) => void;
}

/** A new start moves the end along, as in a calendar app. */
export function TimeSpanFields({ span, onChange }: TimeSpanFieldsProps): ReactElement {
  function changeStart(startTime: string): void {
    onChange('startTime', startTime);
    if (!validateEndTime(span)) onChange('endTime', moveEndTime(span, startTime));
  }

  return (
    <FieldRow>
      <TimeField label="Starts" value={span.startTime} onChange={changeStart} />
      <TimeField
        label="Ends"
        value={span.endTime}
        error={validateEndTime(span)}
        onChange={(endTime) => onChange('endTime', endTime)}
      />
    </FieldRow>
  );
}
