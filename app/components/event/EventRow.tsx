import type { ReactElement } from 'react';

import { useTimeZone } from '@/api/useTimeZone';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import type { ScheduledEvent } from '@/lib/eventFilters';
import { formatTimeRange } from '@/lib/schoolTime';
import { useIsLargeText } from '@/theme/fontScale';

import { EventThumbnail } from './EventThumbnail';

interface EventRowProps {
  event: ScheduledEvent;
  onPress: () => void;
}

/** A compact card for a list whose day and venue are already known. */
export function EventRow({ event, onPress }: EventRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card padding="none">
      <ListRow
        title={event.title}
        subtitle={formatTimeRange(event.startAt, event.endAt, useTimeZone())}
        leading={!isLargeText && <EventThumbnail event={event} size="medium" />}
        onPress={onPress}
      />
    </Card>
  );
}
