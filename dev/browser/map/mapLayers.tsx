import type { CSSProperties, ReactElement } from 'react';

import type { Coordinate, MapMarker, MapOverlay } from '@/device';
import { USER_POSITION_LABEL, UserPositionDot } from '@/device/UserPositionDot';
import { MIN_TOUCH_TARGET } from '@/theme/sizing';

import { projectCoordinate, type MapCamera } from './projection';

function getPinStyle(
  camera: MapCamera,
  coordinate: Coordinate,
  anchor?: MapMarker['anchor'],
): CSSProperties {
  const { x, y } = projectCoordinate(camera, coordinate);
  return {
    position: 'absolute',
    left: x,
    top: y,
    transform: `translate(-50%, ${anchor === 'bottom' ? '-100%' : '-50%'})`,
    display: 'flex',
    alignItems: anchor === 'bottom' ? 'flex-end' : 'center',
    justifyContent: 'center',
    width: 'max-content',
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
  };
}

export function OverlayLayer(props: { camera: MapCamera; overlay: MapOverlay }): ReactElement {
  const { imageUri, bounds, opacity } = props.overlay;
  const start = projectCoordinate(props.camera, { latitude: bounds.north, longitude: bounds.west });
  const end = projectCoordinate(props.camera, { latitude: bounds.south, longitude: bounds.east });
  const frame = { left: start.x, top: start.y, width: end.x - start.x, height: end.y - start.y };
  return (
    <img
      src={imageUri}
      alt="Campus plan"
      draggable={false}
      style={{ position: 'absolute', maxWidth: 'none', opacity, ...frame }}
    />
  );
}

export function UserLayer(props: { camera: MapCamera; position: Coordinate }): ReactElement {
  return (
    <div
      role="img"
      aria-label={USER_POSITION_LABEL}
      style={getPinStyle(props.camera, props.position)}
    >
      <UserPositionDot />
    </div>
  );
}

export function MarkerLayer(props: { camera: MapCamera; marker: MapMarker }): ReactElement {
  const { accessibilityLabel, anchor, content, coordinate, zIndex, onPress } = props.marker;
  return (
    <button
      aria-label={accessibilityLabel}
      style={{
        ...getPinStyle(props.camera, coordinate, anchor),
        zIndex,
        padding: 0,
        border: 'none',
        background: 'none',
        cursor: 'pointer',
      }}
      onClick={(event) => {
        event.stopPropagation();
        onPress?.();
      }}
    >
      {content}
    </button>
  );
}
