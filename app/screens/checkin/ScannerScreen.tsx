import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { CameraNotice } from '@/components/checkin/CameraNotice';
import { CameraScanner } from '@/components/checkin/CameraScanner';
import { NameLookup } from '@/components/checkin/NameLookup';
import { useAttendance } from '@/components/checkin/useAttendance';
import { useScanner } from '@/components/checkin/useScanner';
import { useSystemBack } from '@/components/navigation/useSystemBack';
import { useDeviceServices, usePermission } from '@/device';

export function ScannerScreen({ route }: StaticScreenProps<{ eventId: string }>): ReactElement {
  const navigation = useNavigation();
  const attendance = useAttendance(route.params.eventId);
  const scanner = useScanner(attendance);
  const { status, requestPermission } = usePermission(useDeviceServices().camera);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isLookupOpen, setIsLookupOpen] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const closeLookup = (): void => setIsLookupOpen(false);

  useEffect(() => {
    if (status === 'undetermined') void requestPermission();
  }, [status, requestPermission]);

  useSystemBack(isLookupOpen ? closeLookup : null);

  function retryCamera(): void {
    setHasCameraFailed(false);
    void requestPermission();
  }

  const permissionProblem = status === 'denied' || status === 'blocked' ? status : null;
  const cameraProblem = hasCameraFailed ? 'failed' : permissionProblem;
  if (cameraProblem || isLookupOpen) {
    return (
      <NameLookup
        attendance={attendance}
        scanner={scanner}
        cameraNotice={
          cameraProblem && <CameraNotice problem={cameraProblem} onRetry={retryCamera} />
        }
        onClose={isLookupOpen ? closeLookup : navigation.goBack}
      />
    );
  }
  return (
    <CameraScanner
      attendance={attendance}
      scanner={scanner}
      isCameraPermitted={status === 'granted'}
      isTorchOn={isTorchOn}
      onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      onCameraError={() => setHasCameraFailed(true)}
      onOpenLookup={() => setIsLookupOpen(true)}
    />
  );
}
