import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { useDeviceServices } from '@/device';

import type { LocationProblem } from './useUserPosition';

interface LocationNoticeProps {
  problem: LocationProblem;
  /** Says what the user can do without a position. */
  message: string;
  onRetry: () => void;
}

export function LocationNotice({ problem, message, onRetry }: LocationNoticeProps): ReactElement {
  const { openSystemSettings } = useDeviceServices();
  const { title, ...action } = {
    denied: { title: 'Location is off', label: 'Allow location', onPress: onRetry },
    blocked: { title: 'Location is off', label: 'Open settings', onPress: openSystemSettings },
    unavailable: { title: 'We can’t find your location', label: 'Try again', onPress: onRetry },
  }[problem];
  return <Notice icon={GpsSlashIcon} title={title} message={message} action={action} />;
}
