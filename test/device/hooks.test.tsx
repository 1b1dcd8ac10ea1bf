import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppState, Dimensions } from 'react-native';

import { DeviceServicesProvider, usePermission, useSystemFontScale } from '@/device';
import { fontScale } from '@/device/expo/fontScale';
import { createFakeDeviceServices } from '@test/fakes/device';

async function renderCameraPermission(status: 'undetermined' | 'blocked') {
  const { camera } = createFakeDeviceServices();
  camera.permissionStatus = status;
  const { result } = renderHook(() => usePermission(camera));
  await waitFor(() => expect(result.current.status).toBe(status));
  return { camera, result };
}

it('updates a permission with the answer to its prompt', async () => {
  const { result } = await renderCameraPermission('undetermined');

  await act(() => result.current.requestPermission());

  expect(result.current.status).toBe('granted');
});

it('notices a permission that was granted in the system settings', async () => {
  const { camera, result } = await renderCameraPermission('blocked');
  camera.permissionStatus = 'granted';

  await act(async () => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active'));

  expect(result.current.status).toBe('granted');
});

it('follows the system font scale', () => {
  const services = { ...createFakeDeviceServices(), fontScale };
  const { result } = renderHook(useSystemFontScale, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <DeviceServicesProvider services={services}>{children}</DeviceServicesProvider>
    ),
  });

  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.35 } }));

  expect(result.current).toBe(1.35);
});
