import type { ReactElement } from 'react';

import { useDeviceServices } from '@/device';

import { EmptyState, type EmptyStateProps } from './EmptyState';

interface PermissionStateProps extends Omit<EmptyStateProps, 'action' | 'tone'> {
  /** True when the system no longer prompts, so only its settings can grant the permission. */
  isBlocked: boolean;
  requestLabel: string;
  onRequest: () => void;
}

export function PermissionState({
  isBlocked,
  requestLabel,
  onRequest,
  ...props
}: PermissionStateProps): ReactElement {
  const { openSystemSettings } = useDeviceServices();
  const action = isBlocked
    ? { label: 'Open settings', onPress: () => void openSystemSettings() }
    : { label: requestLabel, onPress: onRequest };
  return <EmptyState {...props} action={action} />;
}
