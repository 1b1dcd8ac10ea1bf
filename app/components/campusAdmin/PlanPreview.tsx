import { ArrowDownRightIcon } from 'phosphor-react-native/src/icons/ArrowDownRight';
import { ArrowUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUpLeft';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePlanImageUri, type PlanImage } from '@/api/campusPlan';
import type { Venue } from '@/api/venues';
import { Icon } from '@/components/icons/Icon';
import { Field } from '@/components/inputs/Field';
import { SegmentedControl } from '@/components/inputs/SegmentedControl';
import type { MapMarker } from '@/device';
import { getVenueCoordinate, parseCoordinate, type Coordinate } from '@/lib/map/coordinates';
import { findBoundsProblem } from '@/lib/map/planBounds';
import type { Region } from '@/lib/map/regions';
import { ICON_SIZES } from '@/theme/sizing';

import { CoordinatePicker } from './CoordinatePicker';
import { parseBounds, PLAN_CORNERS, type BoundsTexts, type PlanCorner } from './planCorners';

const CORNER_ICONS = { topLeft: ArrowUpLeftIcon, bottomRight: ArrowDownRightIcon };
/** Lets the streets show through, to line the plan up with them. */
const PREVIEW_OPACITY = 0.8;
const MAX_LANDMARK_COUNT = 30;

function createCornerMarker(
  corner: PlanCorner,
  coordinate: Coordinate,
  isActive: boolean,
): MapMarker {
  return {
    id: corner.value,
    coordinate,
    accessibilityLabel: `${corner.label} corner`,
    appearanceKey: String(isActive),
    zIndex: 1,
    content: (
      <View
        className={`h-8 w-8 items-center justify-center rounded-full border-2 border-on-fill ${isActive ? 'bg-primary' : 'bg-scrim'}`}
      >
        <Icon
          icon={CORNER_ICONS[corner.value]}
          size={ICON_SIZES.small}
          tone="onFill"
          weight="bold"
        />
      </View>
    ),
  };
}

/** Returns a dot for each building and outdoor venue, which shows whether the plan lines up. */
function createLandmarkMarkers(venues: readonly Venue[]): MapMarker[] {
  const venuesByLabel = new Map(venues.map((venue) => [venue.building || venue.name, venue]));
  return [...venuesByLabel].slice(0, MAX_LANDMARK_COUNT).map(([label, venue]) => ({
    id: venue.id,
    coordinate: getVenueCoordinate(venue),
    accessibilityLabel: label,
    appearanceKey: 'landmark',
    content: <View className="h-3 w-3 rounded-full border-2 border-on-fill bg-primary" />,
  }));
}

interface PlanPreviewProps {
  image: PlanImage;
  texts: BoundsTexts;
  venues: readonly Venue[];
  campusRegion: Region | null;
  onCornerPick: (corner: PlanCorner, coordinate: Coordinate) => void;
}

export function PlanPreview({
  image,
  texts,
  venues,
  campusRegion,
  onCornerPick,
}: PlanPreviewProps): ReactElement {
  const imageUri = usePlanImageUri(image);
  const [activeValue, setActiveValue] = useState<PlanCorner['value']>('topLeft');
  const activeCorner = PLAN_CORNERS[activeValue === 'topLeft' ? 0 : 1];
  const bounds = parseBounds(texts);
  const cornerMarkers = PLAN_CORNERS.flatMap((corner) => {
    const coordinate = parseCoordinate(texts[corner.latitudeEdge], texts[corner.longitudeEdge]);
    return coordinate ? [createCornerMarker(corner, coordinate, corner === activeCorner)] : [];
  });
  return (
    <Field label="Choose a corner, then tap the map">
      <SegmentedControl
        segments={PLAN_CORNERS}
        value={activeValue}
        onChange={setActiveValue}
        className="mb-1.5"
      />
      <CoordinatePicker
        accessibilityLabel="Plan preview"
        coordinates={cornerMarkers.map(({ coordinate }) => coordinate)}
        campusRegion={campusRegion}
        markers={[...createLandmarkMarkers(venues), ...cornerMarkers]}
        overlay={
          imageUri && bounds && !findBoundsProblem(bounds)
            ? { imageUri, bounds, opacity: PREVIEW_OPACITY }
            : null
        }
        heightRatio={0.42}
        onPick={(coordinate) => onCornerPick(activeCorner, coordinate)}
      />
    </Field>
  );
}
