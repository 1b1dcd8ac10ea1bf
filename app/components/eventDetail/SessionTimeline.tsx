import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { EventSession } from '@/api/events';
import { useTimeZone } from '@/api/useTimeZone';
import { Text } from '@/components/text/Text';
import { joinDetails } from '@/lib/joinDetails';
import { getSessionName } from '@/lib/registrationSchedule';
import { formatTime } from '@/lib/schoolTime';
import { formatSeatsLeft } from '@/lib/seatLabels';
import { useIsLargeText } from '@/theme/fontScale';

interface SessionTimelineProps {
  sessions: readonly EventSession[];
  hasSeatCounts?: boolean;
}

export function SessionTimeline({
  sessions,
  hasSeatCounts = false,
}: SessionTimelineProps): ReactElement {
  const timeZone = useTimeZone();
  const isLargeText = useIsLargeText();
  return (
    <View>
      {sessions.map((session, index) => {
        const isLast = index === sessions.length - 1;
        const startTime = formatTime(session.startAt, timeZone);
        const endTime = formatTime(session.endAt, timeZone);
        const details = joinDetails(
          isLargeText && `${startTime} – ${endTime}`,
          session.venue?.name,
          hasSeatCounts && session.seatsLeft !== null && formatSeatsLeft(session.seatsLeft),
        );
        return (
          <View key={session.id} accessible className="flex-row gap-3">
            {!isLargeText && (
              <View className={`min-w-11 ${isLast ? '' : 'pb-3'}`}>
                <Text weight="semibold">{startTime}</Text>
                <Text variant="caption" tone="tertiary">
                  {endTime}
                </Text>
              </View>
            )}
            <View className={`items-center gap-1 ${isLargeText ? 'pt-4' : 'pt-1.5'}`}>
              <View className="h-2.5 w-2.5 rounded-full border-2 border-primary-text" />
              {!isLast && <View className="w-0.5 grow rounded-full bg-outline" />}
            </View>
            <View className={`flex-1 ${isLast ? '' : 'pb-3'}`}>
              <Text weight="semibold">{getSessionName(session)}</Text>
              {details !== '' && (
                <Text variant="supporting" tone="secondary">
                  {details}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
