import type { ReactElement } from 'react';

import type { EventSession } from '@/api/events';
import { useTimeZone } from '@/api/useTimeZone';
import { Touchable } from '@/components/buttons/Touchable';
import { Text } from '@/components/text/Text';
import type { SlotState } from '@/lib/appointmentSlots';
import { formatTime } from '@/lib/schoolTime';

const APPEARANCES = {
  free: { className: 'border-outline bg-surface', tone: 'primary' },
  selected: { className: 'border-primary bg-primary', tone: 'onFill' },
  taken: { className: 'border-field bg-field', tone: 'tertiary' },
  clashing: { className: 'border-warning-container bg-warning-container', tone: 'warning' },
} as const;

interface SlotButtonProps {
  slot: EventSession;
  state: SlotState;
  onPress: () => void;
}

export function SlotButton({ slot, state, onPress }: SlotButtonProps): ReactElement {
  const timeZone = useTimeZone();
  const { className, tone } = APPEARANCES[state.kind];
  const startTime = formatTime(slot.startAt, timeZone);
  const takenReason = state.kind === 'taken' ? 'Taken' : null;
  const reason = state.kind === 'clashing' ? `Clashes with ${state.hostName}` : takenReason;
  const caption = reason ?? `to ${formatTime(slot.endAt, timeZone)}`;
  return (
    <Touchable
      role="checkbox"
      aria-label={reason ? `${startTime}, ${reason}` : `${startTime} ${caption}`}
      aria-checked={state.kind === 'selected'}
      disabled={reason !== null}
      onPress={onPress}
      className={`grow items-center justify-center rounded-control border px-1.5 py-2 ${className}`}
    >
      <Text weight="semibold" tone={tone} className={takenReason ? 'line-through' : ''}>
        {startTime}
      </Text>
      <Text
        variant="caption"
        tone={state.kind === 'free' ? 'secondary' : tone}
        className="text-center"
      >
        {caption}
      </Text>
    </Touchable>
  );
}
