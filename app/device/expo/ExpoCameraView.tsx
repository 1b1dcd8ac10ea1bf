import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraViewProps } from '../interfaces/sensors';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export function ExpoCameraView({
  isTorchOn,
  onCodeScanned,
  onError,
}: CameraViewProps): ReactElement {
  // Scanning involves no touch, so the phone would lock in the middle of a queue.
  useKeepAwake();
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onCodeScanned(data)}
      onMountError={() => onError?.()}
    />
  );
}
