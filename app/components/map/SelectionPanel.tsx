import type { ReactElement } from 'react';

import { Text } from '@/components/text/Text';

import { LocationNotice } from './LocationNotice';
import { MessagePanel } from './MessagePanel';
import { RoomsPanel } from './RoomsPanel';
import type { MapSelection } from './useMapSelection';
import type { UserPosition } from './useUserPosition';
import type { MapFocus } from './useVenueMarkers';
import { VenuePanel } from './VenuePanel';

interface SelectionPanelProps {
  selection: Exclude<MapSelection, { kind: 'search' }>;
  focus: MapFocus | null;
  user: UserPosition;
  maxHeight: number;
  /** While true, a linked venue that is not cached may still arrive. */
  isLoadingVenues: boolean;
  onSelectionChange: (selection: MapSelection | null) => void;
  onLocate: () => void;
  onHeightChange: (height: number) => void;
}

export function SelectionPanel(props: SelectionPanelProps): ReactElement | null {
  const { selection, focus, user, maxHeight, onSelectionChange, onHeightChange } = props;
  const frame = { onClose: () => onSelectionChange(null), onHeightChange };
  const venue = focus?.venues[0];

  if (selection.kind === 'location') {
    return (
      user.problem && (
        <MessagePanel {...frame} title="Where am I?" maxHeight={maxHeight}>
          <LocationNotice
            problem={user.problem}
            message="The map and search work without it. Your location never leaves this phone."
            onRetry={props.onLocate}
          />
        </MessagePanel>
      )
    );
  }
  if (!venue) {
    return (
      <MessagePanel
        {...frame}
        title={props.isLoadingVenues ? 'Finding this venue…' : 'Venue not found'}
        maxHeight={maxHeight}
      >
        <Text tone="secondary">It isn’t on the map that is saved on this phone.</Text>
      </MessagePanel>
    );
  }
  if (selection.kind === 'rooms') {
    return (
      <RoomsPanel
        {...frame}
        venues={focus.venues}
        height={maxHeight}
        onVenuePress={({ id }) =>
          onSelectionChange({ kind: 'venue', venueId: id, parent: selection })
        }
      />
    );
  }
  const { parent } = selection;
  return (
    <VenuePanel
      {...frame}
      venue={venue}
      userPosition={user.position}
      maxHeight={maxHeight}
      onBack={parent && (() => onSelectionChange(parent))}
    />
  );
}
