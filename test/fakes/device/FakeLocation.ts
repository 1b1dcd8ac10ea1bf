import type { Coordinate, LocationService } from '@/device';

import { FakePermission } from './FakePermission';

export class FakeLocation extends FakePermission implements LocationService {
  position: Coordinate | null = null;
  private listeners = new Set<(position: Coordinate) => void>();

  getCurrentPosition = jest.fn(async () => this.getPermittedPosition());

  watchPosition = jest.fn((listener: (position: Coordinate) => void) => {
    this.listeners.add(listener);
    const position = this.getPermittedPosition();
    if (position) listener(position);
    return () => void this.listeners.delete(listener);
  });

  emitPosition(position: Coordinate) {
    this.position = position;
    if (this.getPermittedPosition()) this.listeners.forEach((listener) => listener(position));
  }

  private getPermittedPosition() {
    return this.permissionStatus === 'granted' ? this.position : null;
  }
}
