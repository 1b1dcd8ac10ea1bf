import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// isInternetReachable is not used: a school network can reach its server and fail Android's probe.
function applyNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

/** A suspended app receives no network events, so call this whenever it resumes. */
export async function refreshOnlineState(): Promise<void> {
  applyNetworkState(await getNetworkStateAsync());
}

/** Feeds the network and foreground states to TanStack Query until the returned function is called. */
export function watchConnectivity(): () => void {
  void refreshOnlineState();
  const networkSubscription = addNetworkStateListener(applyNetworkState);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') void refreshOnlineState();
  });
  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function subscribeToOnlineState(listener: (isOnline: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, isOnline);
}
