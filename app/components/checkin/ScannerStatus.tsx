import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { CloudCheckIcon } from 'phosphor-react-native/src/icons/CloudCheck';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/online';
import { useTimeZone } from '@/api/useTimeZone';
import { IconText } from '@/components/text/IconText';
import { Text } from '@/components/text/Text';
import { joinDetails } from '@/lib/joinDetails';
import { formatDayAndTime, formatTime, getRelativeDayName } from '@/lib/schoolTime';
import { useUnsyncedScanCount, useScanQueueStore } from '@/stores/scanQueue';

import { describeArrivals } from './checkinText';
import { ScannerPill } from './ScannerPill';
import type { Attendance } from './useAttendance';

function SyncPill(): ReactElement | null {
  const isOnline = useIsOnline();
  const queuedCount = useUnsyncedScanCount();
  const hasSyncFailed = useScanQueueStore((state) => state.hasSyncFailed);
  const queueText = queuedCount > 0 && `${queuedCount} to sync`;
  if (!isOnline) {
    return <ScannerPill isWarning icon={WifiSlashIcon} label={joinDetails('Offline', queueText)} />;
  }
  if (!queueText) return null;
  return <ScannerPill isWarning={hasSyncFailed} icon={ArrowsClockwiseIcon} label={queueText} />;
}

function RosterAge({ serverTime }: { serverTime: string }): ReactElement {
  const timeZone = useTimeZone();
  const isToday = getRelativeDayName(serverTime, timeZone) === 'Today';
  const time = (isToday ? formatTime : formatDayAndTime)(serverTime, timeZone);
  return (
    <IconText icon={CloudCheckIcon} variant="caption" tone="secondary" iconTone="success">
      {`Ready offline, updated ${time}`}
    </IconText>
  );
}

export function ScannerStatus({ attendance }: { attendance: Attendance }): ReactElement {
  const { data: roster, isError } = attendance.rosterQuery;
  return (
    <View className="gap-2 px-page pb-3">
      <View className="flex-row flex-wrap gap-2">
        {roster && <ScannerPill label={describeArrivals(attendance.counts)} />}
        <SyncPill />
      </View>
      {roster ? (
        <RosterAge serverTime={roster.serverTime} />
      ) : (
        <Text variant="caption" tone={isError ? 'warning' : 'secondary'}>
          {isError
            ? 'No attendee list on this phone yet. Tickets still scan, without names.'
            : 'Loading the attendee list. You can already scan.'}
        </Text>
      )}
    </View>
  );
}
