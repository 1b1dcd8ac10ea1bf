import { useNavigation } from '@react-navigation/native';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTimeZone } from '@/api/useTimeZone';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import {
  countSeatHolders,
  type RosterEvent,
  type StatusCounts,
} from '@/components/checkin/attendance';
import { describeArrivals, describeClosedWindow } from '@/components/checkin/checkinText';
import { ProgressRing } from '@/components/feedback/ProgressRing';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/text/Text';
import type { CheckinPhase } from '@/lib/checkin/checkinWindow';
import { joinDetails } from '@/lib/joinDetails';
import { formatSeatsLeft } from '@/lib/seatLabels';
import { useUnsyncedScanCount } from '@/stores/scanQueue';
import { useIsLargeText } from '@/theme/fontScale';

interface ArrivalSummaryProps {
  event: RosterEvent;
  counts: StatusCounts;
  phase: CheckinPhase;
  onAddWalkIn: () => void;
}

export function ArrivalSummary({
  event,
  counts,
  phase,
  onAddWalkIn,
}: ArrivalSummaryProps): ReactElement {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const isLargeText = useIsLargeText();
  const queuedCount = useUnsyncedScanCount();
  const closedWindow = phase === 'open' ? null : describeClosedWindow(event, timeZone);
  const seatHolderCount = countSeatHolders(counts);
  const capacity = seatHolderCount + event.seatsLeft;
  const isUpcoming = phase === 'upcoming';

  return (
    <Card className="gap-3">
      <Text role="heading" variant="cardTitle">
        {event.title}
      </Text>
      <View className={isLargeText ? 'gap-3' : 'flex-row items-center gap-4'}>
        {isUpcoming ? (
          <ProgressRing value={seatHolderCount} max={capacity} label="Seats taken" />
        ) : (
          <ProgressRing value={counts.checked_in} max={seatHolderCount} label="Arrivals" />
        )}
        <View className="shrink gap-0.5">
          <Text variant="heading">
            {isUpcoming ? `${seatHolderCount} of ${capacity} registered` : describeArrivals(counts)}
          </Text>
          <Text variant="supporting" tone="secondary">
            {closedWindow
              ? `${closedWindow.title}. ${closedWindow.detail}`
              : joinDetails(`${counts.registered} still to come`, formatSeatsLeft(event.seatsLeft))}
          </Text>
          {queuedCount > 0 && (
            <Text variant="supporting" weight="semibold" tone="warning">
              {`${queuedCount} to sync`}
            </Text>
          )}
        </View>
      </View>
      {(phase === 'open' || phase === 'closed') && (
        <ButtonRow>
          {phase === 'open' && (
            <Button
              label="Scan tickets"
              icon={QrCodeIcon}
              size="medium"
              onPress={() => navigation.navigate('Scanner', { eventId: event.id }, { pop: true })}
            />
          )}
          <Button
            label="Add walk-in"
            icon={UserPlusIcon}
            variant="secondary"
            size="medium"
            onPress={onAddWalkIn}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
