import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { EventSummary } from '@/api/events';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Text } from '@/components/text/Text';
import { formatSeatsLeft, isNearlyFull } from '@/lib/seatLabels';

export function CapacityBar({ event }: { event: EventSummary }): ReactElement | null {
  const { capacity, takenSeatCount, seatsLeft, waitlistedCount } = event;
  if (capacity === null) return null;
  const label = `${takenSeatCount.toLocaleString('en')} of ${capacity.toLocaleString('en')} registered`;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text weight="semibold" className="shrink">
          {label}
        </Text>
        <Text variant="supporting" tone={isNearlyFull(seatsLeft) ? 'warning' : 'secondary'}>
          {formatSeatsLeft(seatsLeft)}
          {waitlistedCount > 0 && ` · ${waitlistedCount} waiting`}
        </Text>
      </View>
      <ProgressBar value={takenSeatCount} max={capacity} label="Seats taken" />
    </View>
  );
}
