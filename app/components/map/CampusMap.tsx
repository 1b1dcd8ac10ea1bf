import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Venue } from '@/api/venues';
import { useEdgeToEdgeTopInset } from '@/components/layout/Screen';
import { useDeviceServices } from '@/device';
import type { Region } from '@/lib/map/regions';
import type { VenueGroup } from '@/lib/map/venueClusters';
import { useTheme } from '@/theme/ThemeProvider';

import { findMapFocus } from './findMapFocus';
import { MapControls } from './MapControls';
import { MapSearch } from './MapSearch';
import { SelectionPanel } from './SelectionPanel';
import { useMapCamera } from './useMapCamera';
import { useMapSelection } from './useMapSelection';
import { useThemedPlanOverlay } from './useThemedPlanOverlay';
import { useUserPosition } from './useUserPosition';
import { useVenueMarkers } from './useVenueMarkers';

const PANEL_HEIGHT_RATIO = 0.56;

interface CampusMapProps {
  venues: readonly Venue[];
  campusRegion: Region;
  linkedVenueId?: string;
  isLoadingVenues: boolean;
}

export function CampusMap({
  venues,
  campusRegion,
  linkedVenueId,
  isLoadingVenues,
}: CampusMapProps): ReactElement {
  const { MapView } = useDeviceServices();
  const { scheme } = useTheme();
  const topInset = useEdgeToEdgeTopInset();
  const overlay = useThemedPlanOverlay();
  const user = useUserPosition();
  const [mapRef, camera] = useMapCamera(campusRegion);
  const [selection, changeSelection] = useMapSelection(linkedVenueId);
  const [mapHeight, setMapHeight] = useState(0);
  const [searchHeight, setSearchHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const focus = useMemo(() => findMapFocus(selection, venues), [selection, venues]);
  const markers = useVenueMarkers(venues, camera.region, focus, openGroup);
  const bottomPadding = focus ? panelHeight : 0;

  // The panel's height is known after it renders, and moves the centre of the visible area.
  const centerFocus = useEffectEvent(() => focus && camera.focusCoordinate(focus.coordinate));
  const hasFocus = focus !== null;
  useEffect(() => void centerFocus(), [selection, hasFocus, bottomPadding]);

  function openGroup({ coordinate, expansionZoom, venues: groupVenues }: VenueGroup<Venue>): void {
    const [firstVenue] = groupVenues;
    if (expansionZoom !== null) {
      camera.focusCoordinate(coordinate, expansionZoom);
    } else if (firstVenue && groupVenues.length === 1) {
      changeSelection({ kind: 'venue', venueId: firstVenue.id });
    } else {
      changeSelection({
        kind: 'rooms',
        coordinate,
        venueIds: new Set(groupVenues.map(({ id }) => id)),
      });
    }
  }

  async function showUserPosition(): Promise<void> {
    const position = await user.locateUser();
    if (!position) return changeSelection({ kind: 'location' });
    if (selection?.kind === 'location') changeSelection(null);
    camera.focusCoordinate(position);
  }

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={(event) => setMapHeight(event.nativeEvent.layout.height)}
    >
      <MapView
        ref={mapRef}
        accessibilityLabel="Campus map"
        colorScheme={scheme}
        initialRegion={campusRegion}
        markers={markers}
        overlay={overlay}
        userPosition={user.position}
        topPadding={searchHeight}
        bottomPadding={bottomPadding}
        onPress={() => changeSelection(null)}
        onRegionChange={camera.recordRegion}
      />
      {/* A plan can have any colour, so the status bar needs a ground of its own. */}
      <View
        pointerEvents="none"
        className="bg-background opacity-70"
        style={{ height: topInset }}
      />
      <MapSearch
        venues={venues}
        selection={selection}
        onSelectionChange={changeSelection}
        onHeightChange={setSearchHeight}
      />
      {selection?.kind !== 'search' && (
        <View pointerEvents="box-none" className="absolute inset-0 justify-end">
          <MapControls
            user={user}
            onShowCampus={() => camera.showRegion(campusRegion)}
            onLocate={showUserPosition}
          />
          {selection && (
            <SelectionPanel
              selection={selection}
              focus={focus}
              user={user}
              maxHeight={mapHeight * PANEL_HEIGHT_RATIO}
              isLoadingVenues={isLoadingVenues}
              onSelectionChange={changeSelection}
              onLocate={showUserPosition}
              onHeightChange={setPanelHeight}
            />
          )}
        </View>
      )}
    </View>
  );
}
