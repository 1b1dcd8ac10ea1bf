import type { PermissionService, PermissionStatus } from '@/device';

export class FakePermission implements PermissionService {
  permissionStatus: PermissionStatus = 'granted';
  /** The user's answer to the next prompt. */
  promptResult: PermissionStatus = 'granted';

  getPermission = jest.fn(async () => this.permissionStatus);

  requestPermission = jest.fn(async () => {
    if (this.permissionStatus === 'undetermined' || this.permissionStatus === 'denied') {
      this.permissionStatus = this.promptResult;
    }
    return this.permissionStatus;
  });
}
