import { PersonSimpleWalkIcon } from 'phosphor-react-native/src/icons/PersonSimpleWalk';
import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { Venue } from '@/api/venues';
import { StatusPill } from '@/components/feedback/StatusPill';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { IconText } from '@/components/text/IconText';
import {
  formatDistance,
  getDistanceMeters,
  getVenueCoordinate,
  type Coordinate,
} from '@/lib/map/coordinates';
import { formatFloor } from '@/lib/map/floors';
import { useIsLargeText } from '@/theme/fontScale';

import { MapPanel, MapPanelHeader, type MapPanelFrame } from './MapPanel';
import { VenueEventsToday } from './VenueEventsToday';

interface VenuePanelProps extends MapPanelFrame {
  venue: Venue;
  userPosition: Coordinate | null;
  maxHeight: number;
  onBack?: () => void;
}

export function VenuePanel({
  venue,
  userPosition,
  maxHeight,
  onBack,
  ...frame
}: VenuePanelProps): ReactElement {
  // A long name in large text can fill the panel, so it then scrolls with the content.
  const isLargeText = useIsLargeText();
  const header = <MapPanelHeader title={venue.name} onClose={frame.onClose} onBack={onBack} />;
  const distanceMeters = userPosition && getDistanceMeters(userPosition, getVenueCoordinate(venue));
  useAnnouncement(venue.name);
  return (
    <MapPanel {...frame} label={venue.name} size={{ maxHeight }} header={!isLargeText && header}>
      <ScrollView key={venue.id} className="grow-0">
        {isLargeText && header}
        <View className="gap-3.5 px-page pb-5">
          <View className="flex-row flex-wrap gap-1.5">
            {venue.building ? <StatusPill label={venue.building} /> : null}
            {venue.floor ? <StatusPill label={formatFloor(venue.floor)} /> : null}
            {distanceMeters !== null && (
              <StatusPill
                label={formatDistance(distanceMeters)}
                tone="primary"
                icon={PersonSimpleWalkIcon}
              />
            )}
          </View>
          {venue.notes ? (
            <IconText icon={SignpostIcon} variant="body" iconTone="primary">
              {venue.notes}
            </IconText>
          ) : null}
          <VenueEventsToday venueId={venue.id} />
        </View>
      </ScrollView>
    </MapPanel>
  );
}
