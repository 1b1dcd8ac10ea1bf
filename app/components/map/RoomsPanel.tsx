import type { ReactElement } from 'react';

import type { Venue } from '@/api/venues';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { formatFloor, sortByFloor } from '@/lib/map/floors';
import { formatVenueLocation } from '@/lib/venueSearch';

import { MapPanel, MapPanelHeader, type MapPanelFrame } from './MapPanel';
import { findSharedBuilding, formatGroupLabel, formatVenueCount } from './venueLabels';
import { VenueList } from './VenueList';

interface RoomsPanelProps extends MapPanelFrame {
  venues: readonly Venue[];
  height: number;
  onVenuePress: (venue: Venue) => void;
}

export function RoomsPanel({
  venues,
  height,
  onVenuePress,
  ...frame
}: RoomsPanelProps): ReactElement {
  const building = findSharedBuilding(venues);
  const title = building || 'In this spot';
  useAnnouncement(formatGroupLabel(venues));
  return (
    <MapPanel
      {...frame}
      label={title}
      size={{ height }}
      header={
        <MapPanelHeader
          title={title}
          subtitle={formatVenueCount(venues.length)}
          onClose={frame.onClose}
        />
      }
    >
      <VenueList
        venues={sortByFloor(venues)}
        formatSubtitle={building ? (venue) => formatFloor(venue.floor) : formatVenueLocation}
        onVenuePress={onVenuePress}
        contentContainerStyle={{ paddingTop: 4 }}
      />
    </MapPanel>
  );
}
