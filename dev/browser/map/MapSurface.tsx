import {
  useRef,
  type MouseEvent,
  type PointerEvent,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { Coordinate } from '@/device';

import { panCamera, unprojectOffset, zoomCamera, type MapCamera, type Point } from './projection';

const DRAG_THRESHOLD_PIXELS = 4;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

interface MapSurfaceProps {
  camera: MapCamera;
  /** The position of the camera's centre, in pixels. */
  center: { left: number; top: number };
  children: ReactNode;
  onCameraChange: (camera: MapCamera) => void;
  onPress?: (coordinate: Coordinate) => void;
}

/** Handles drag, wheel and click. Positions `children` relative to `center`. */
export function MapSurface(props: MapSurfaceProps): ReactElement {
  const { camera, center, children, onCameraChange, onPress } = props;
  const dragRef = useRef<{ start: Point; camera: MapCamera; hasMoved: boolean } | null>(null);

  function getOffset({ clientX, clientY, currentTarget }: MouseEvent): Point {
    const { left, top } = currentTarget.getBoundingClientRect();
    return { x: clientX - left - center.left, y: clientY - top - center.top };
  }

  function handlePointerMove(event: PointerEvent): void {
    const drag = dragRef.current;
    if (!drag || event.buttons === 0) return;
    const distance = { x: event.clientX - drag.start.x, y: event.clientY - drag.start.y };
    if (!drag.hasMoved && Math.hypot(distance.x, distance.y) < DRAG_THRESHOLD_PIXELS) return;
    drag.hasMoved = true;
    // Capturing also keeps the final click from reaching a marker.
    event.currentTarget.setPointerCapture(event.pointerId);
    onCameraChange(panCamera(drag.camera, distance));
  }

  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        cursor: 'grab',
        touchAction: 'none',
        userSelect: 'none',
      }}
      onPointerDown={({ clientX, clientY }) => {
        dragRef.current = { start: { x: clientX, y: clientY }, camera, hasMoved: false };
      }}
      onPointerMove={handlePointerMove}
      onClick={(event) => {
        if (!dragRef.current?.hasMoved) onPress?.(unprojectOffset(camera, getOffset(event)));
      }}
      onWheel={(event) => {
        const factor = 2 ** (-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL);
        onCameraChange(zoomCamera(camera, factor, getOffset(event)));
      }}
    >
      <div style={{ position: 'absolute', ...center }}>{children}</div>
    </div>
  );
}
