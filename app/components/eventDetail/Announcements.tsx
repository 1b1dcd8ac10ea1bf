import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useTimeZone } from '@/api/useTimeZone';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { formatDayAndTime } from '@/lib/schoolTime';
import { useCurrentTime } from '@/lib/useCurrentTime';

interface AnnouncementsProps {
  /** Newest first. */
  announcements: Schemas['Announcement'][];
}

export function Announcements({ announcements }: AnnouncementsProps): ReactElement | null {
  const timeZone = useTimeZone();
  const nowMs = useCurrentTime();
  const [isExpanded, setIsExpanded] = useState(false);
  if (announcements.length === 0) return null;
  return (
    <View className="gap-2">
      {announcements.slice(0, isExpanded ? undefined : 1).map(({ id, body, createdAt }) => (
        <Notice
          key={id}
          icon={MegaphoneIcon}
          isAnnounced={false}
          title={formatDayAndTime(createdAt, timeZone, nowMs)}
          message={body}
        />
      ))}
      {announcements.length > 1 && (
        <Button
          variant="text"
          size="small"
          className="-mb-2 -mt-1"
          label={
            isExpanded ? 'Show only the latest' : `Show all ${announcements.length} announcements`
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
