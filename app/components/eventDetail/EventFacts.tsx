import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement } from 'react';

import { hasFeature, useCurrentUser } from '@/api/currentUser';
import type { EventSession, EventSummary } from '@/api/events';
import { useTimeZone } from '@/api/useTimeZone';
import { IconButton } from '@/components/buttons/IconButton';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { useOpenTab } from '@/components/navigation/useOpenTab';
import { useAddToCalendar } from '@/components/registration/useAddToCalendar';
import { Text } from '@/components/text/Text';
import { isScheduledEvent } from '@/lib/eventFilters';
import { joinDetails } from '@/lib/joinDetails';
import { formatLongDate, formatTimeRange, getZoneLabel } from '@/lib/schoolTime';

const CERTIFICATE_ROWS = {
  participation: { title: 'Certificate of participation', subtitle: 'For everyone who checks in' },
  completion: { title: 'Certificate of completion', subtitle: 'For everyone who completes it' },
};

interface EventFactsProps {
  event: EventSummary;
  chosenSessions: EventSession[];
  isUpcoming: boolean;
}

export function EventFacts({ event, chosenSessions, isUpcoming }: EventFactsProps): ReactElement {
  const user = useCurrentUser();
  const timeZone = useTimeZone();
  const openTab = useOpenTab();
  const addToCalendar = useAddToCalendar();
  const { venue, certificateType } = event;
  const hasMap = hasFeature(user, 'map');
  return (
    <ListGroup>
      {isScheduledEvent(event) ? (
        <ListRow
          icon={CalendarBlankIcon}
          title={formatLongDate(event.startAt, timeZone)}
          subtitle={joinDetails(
            formatTimeRange(event.startAt, event.endAt, timeZone),
            getZoneLabel(event.startAt, timeZone),
          )}
          action={
            isUpcoming && (
              <IconButton
                icon={CalendarPlusIcon}
                label="Add to calendar"
                tone="primary"
                onPress={() => addToCalendar({ event, sessions: chosenSessions })}
              />
            )
          }
        />
      ) : (
        <ListRow icon={CalendarBlankIcon} title="No date yet" />
      )}
      {venue && (
        <ListRow
          icon={MapPinIcon}
          title={venue.name}
          subtitle={joinDetails(venue.building, venue.floor)}
          hasChevron={false}
          onPress={
            hasMap ? () => openTab({ screen: 'Map', params: { venueId: venue.id } }) : undefined
          }
        >
          {hasMap && (
            <Text variant="supporting" weight="semibold" tone="primary" className="mt-0.5">
              Show on map
            </Text>
          )}
        </ListRow>
      )}
      {certificateType !== 'none' && hasFeature(user, 'certificates') && (
        <ListRow icon={CertificateIcon} {...CERTIFICATE_ROWS[certificateType]} />
      )}
    </ListGroup>
  );
}
