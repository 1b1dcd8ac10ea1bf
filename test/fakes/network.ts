// Replaces expo-network.
const listeners = new Set<(state: { isConnected: boolean }) => void>();
let isConnected = true;

export async function getNetworkStateAsync() {
  return { isConnected };
}

export function addNetworkStateListener(listener: (state: { isConnected: boolean }) => void) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function emitNetworkState(state: { isConnected: boolean }) {
  isConnected = state.isConnected;
  listeners.forEach((listener) => listener(state));
}
