import { fireEvent, render, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { ExpoCameraView } from '@/device/expo/ExpoCameraView';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

it('scans only QR codes, with the requested torch state', () => {
  render(<ExpoCameraView isTorchOn onCodeScanned={jest.fn()} />);

  expect(screen.root.props).toMatchObject({
    enableTorch: true,
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
});

it('reports the text of a scanned code', () => {
  const onCodeScanned = jest.fn();
  render(<ExpoCameraView isTorchOn={false} onCodeScanned={onCodeScanned} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'ticket-code' });

  expect(onCodeScanned).toHaveBeenCalledWith('ticket-code');
});

it('reports a camera that cannot start', () => {
  const onError = jest.fn();
  render(<ExpoCameraView isTorchOn={false} onCodeScanned={jest.fn()} onError={onError} />);

  fireEvent(screen.root, 'mountError', { message: 'Camera is in use' });

  expect(onError).toHaveBeenCalled();
});

it('keeps the screen awake', () => {
  render(<ExpoCameraView isTorchOn={false} onCodeScanned={jest.fn()} />);

  expect(useKeepAwake).toHaveBeenCalled();
});
