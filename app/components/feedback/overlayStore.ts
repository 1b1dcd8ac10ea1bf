import { createContext, useContext } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { ConfirmOptions } from './ConfirmDialog';
import type { NoticeTone } from './Notice';
import type { ToastProps } from './Toast';

interface OverlayState {
  toast: ToastProps | null;
  confirmation: { options: ConfirmOptions; resolve: (isConfirmed: boolean) => void } | null;
  /** The mounted sheets' hosts, topmost last. */
  hostIds: string[];
  showToast: (message: string, tone?: NoticeTone) => void;
  hideToast: () => void;
  requestConfirmation: (options: ConfirmOptions) => Promise<boolean>;
  answerConfirmation: (isConfirmed: boolean) => void;
  /** Returns the function that unregisters the host. */
  registerHost: (hostId: string) => () => void;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>((set, get) => ({
    toast: null,
    confirmation: null,
    hostIds: [],
    showToast: (message, tone = 'success') => {
      AccessibilityInfo.announceForAccessibility(message);
      set({ toast: { message, tone } });
    },
    hideToast: () => set({ toast: null }),
    requestConfirmation: (options) => {
      get().confirmation?.resolve(false);
      return new Promise((resolve) => set({ confirmation: { options, resolve } }));
    },
    answerConfirmation: (isConfirmed) => {
      get().confirmation?.resolve(isConfirmed);
      set({ confirmation: null });
    },
    registerHost: (hostId) => {
      set({ hostIds: [...get().hostIds, hostId] });
      return () => set({ hostIds: get().hostIds.filter((id) => id !== hostId) });
    },
  }));
}

export const OverlayStoreContext = createContext<StoreApi<OverlayState> | null>(null);

export function useOverlayStore<Value>(selector: (state: OverlayState) => Value): Value {
  const store = useContext(OverlayStoreContext);
  if (!store) throw new Error('useOverlayStore requires a UiProvider ancestor');
  return useStore(store, selector);
}
