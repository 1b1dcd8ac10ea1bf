/** `denied` can be requested again. `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionService {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt, unless the status is already `granted` or `blocked`. */
  requestPermission(): Promise<PermissionStatus>;
}

export type Unsubscribe = () => void;

export interface Coordinate {
  latitude: number;
  longitude: number;
}
