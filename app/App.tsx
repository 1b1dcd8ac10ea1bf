import './globals.css';

import { useEffect, type ReactElement } from 'react';

import { watchConnectivity } from '@/api/online';
import type { DeviceServices } from '@/device';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ErrorBoundary } from '@/screens/startup/ErrorBoundary';
import { restoreSession, useAuthStore } from '@/stores/auth';
import { useAppFonts } from '@/theme/useAppFonts';

import { AppProviders } from './AppProviders';

export function App({ device }: { device: DeviceServices }): ReactElement {
  const areFontsReady = useAppFonts();
  const isSessionRestored = useAuthStore((state) => state.isRestored);

  useEffect(() => watchConnectivity(), []);
  useEffect(() => void restoreSession(device), [device]);

  return (
    <AppProviders device={device}>
      <ErrorBoundary>{areFontsReady && isSessionRestored && <RootNavigator />}</ErrorBoundary>
    </AppProviders>
  );
}
