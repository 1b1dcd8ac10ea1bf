import { CameraSlashIcon } from 'phosphor-react-native/src/icons/CameraSlash';
import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { useDeviceServices } from '@/device';

export type CameraProblem = 'denied' | 'blocked' | 'failed';

interface CameraNoticeProps {
  problem: CameraProblem;
  onRetry: () => void;
}

export function CameraNotice({ problem, onRetry }: CameraNoticeProps): ReactElement {
  const { openSystemSettings } = useDeviceServices();
  const actions = {
    denied: { label: 'Allow camera', onPress: onRetry },
    blocked: { label: 'Open settings', onPress: () => void openSystemSettings() },
    failed: { label: 'Try again', onPress: onRetry },
  };
  return (
    <Notice
      icon={CameraSlashIcon}
      title={problem === 'failed' ? 'The camera didn’t start' : 'Camera access is off'}
      message="You can check people in by name."
      action={actions[problem]}
      isAnnounced={false}
    />
  );
}
