import { useFocusEffect, useNavigation, CommonActions } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import type { Coordinate } from '@/lib/map/coordinates';

export interface RoomsSelection {
  kind: 'rooms';
  coordinate: Coordinate;
  venueIds: ReadonlySet<string>;
}

/** What the panel shows. A venue's `parent` is the list of rooms that it was opened from. */
export type MapSelection =
  | { kind: 'search' }
  | { kind: 'location' }
  | RoomsSelection
  | { kind: 'venue'; venueId: string; parent?: RoomsSelection };

/** Holds the panel's content, follows "Show on map" links and handles Android's back button. */
export function useMapSelection(
  linkedVenueId: string | undefined,
): [MapSelection | null, (selection: MapSelection | null) => void] {
  const navigation = useNavigation();
  const [selection, setSelection] = useState<MapSelection | null>(null);
  const [handledVenueId, setHandledVenueId] = useState<string>();

  if (linkedVenueId !== handledVenueId) {
    setHandledVenueId(linkedVenueId);
    if (linkedVenueId) setSelection({ kind: 'venue', venueId: linkedVenueId });
  }

  // Clearing the parameter lets a second link to the same venue open it again.
  useEffect(() => {
    if (linkedVenueId) navigation.dispatch(CommonActions.setParams({ venueId: undefined }));
  }, [linkedVenueId, navigation]);

  const changeSelection = useCallback((nextSelection: MapSelection | null) => {
    if (nextSelection?.kind !== 'search') Keyboard.dismiss();
    setSelection(nextSelection);
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!selection) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        changeSelection((selection.kind === 'venue' && selection.parent) || null);
        return true;
      });
      return () => subscription.remove();
    }, [selection, changeSelection]),
  );

  return [selection, changeSelection];
}
