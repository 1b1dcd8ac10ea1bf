import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '@/api/queryClient';
import { UiProvider } from '@/components/layout/UiProvider';
import { DeviceServicesProvider, type DeviceServices } from '@/device';

interface AppProvidersProps {
  device: DeviceServices;
  children: ReactNode;
}

export function AppProviders({ device, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceServicesProvider services={device}>
            <QueryClientProvider client={queryClient}>
              <UiProvider>{children}</UiProvider>
            </QueryClientProvider>
          </DeviceServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
