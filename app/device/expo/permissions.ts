import type { PermissionResponse } from 'expo';

import type { PermissionService, PermissionStatus } from '../interfaces/common';

type ReadPermission = () => Promise<PermissionResponse>;

function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

export function createPermissionService(
  getResponse: ReadPermission,
  requestResponse: ReadPermission,
): PermissionService {
  return {
    getPermission: async () => toPermissionStatus(await getResponse()),
    requestPermission: async () => toPermissionStatus(await requestResponse()),
  };
}
