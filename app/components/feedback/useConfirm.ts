import type { ConfirmOptions } from './ConfirmDialog';
import { useOverlayStore } from './overlayStore';

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  return useOverlayStore((state) => state.requestConfirmation);
}
