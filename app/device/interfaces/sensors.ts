import type { Coordinate, PermissionService, Unsubscribe } from './common';

/** The preview fills its parent. Mount it only while the screen is focused and permitted. */
export interface CameraViewProps {
  isTorchOn: boolean;
  /** Called for every frame that contains a QR code, so one code repeats. */
  onCodeScanned: (code: string) => void;
  /** Called when the camera cannot start. */
  onError?: () => void;
}

export interface LocationService extends PermissionService {
  /** Resolves to `null` without permission or a position fix. */
  getCurrentPosition(): Promise<Coordinate | null>;
  /** Reports nothing without permission or a position fix. */
  watchPosition(listener: (position: Coordinate) => void): Unsubscribe;
}
