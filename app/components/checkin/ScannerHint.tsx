import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTimeZone } from '@/api/useTimeZone';
import { Text } from '@/components/text/Text';

import type { RosterEvent } from './attendance';
import { describeClosedWindow } from './checkinText';
import { useCheckinPhase } from './useCheckinPhase';

/** Fills the result's position until the first scan. */
export function ScannerHint({ event }: { event: RosterEvent | undefined }): ReactElement {
  const timeZone = useTimeZone();
  const isOpen = useCheckinPhase(event) === 'open';
  const { title, detail } = isOpen
    ? { title: 'Point the camera at a ticket', detail: event?.title }
    : describeClosedWindow(event, timeZone);
  return (
    <View className={`gap-0.5 rounded-sheet p-4 ${isOpen ? 'bg-track' : 'bg-warning-container'}`}>
      <Text variant="cardTitle" tone={isOpen ? 'default' : 'warning'} className="text-center">
        {title}
      </Text>
      {detail ? (
        <Text variant="supporting" tone={isOpen ? 'secondary' : 'warning'} className="text-center">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
