import { useEffect, useId, type ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { useOverlayStore } from './overlayStore';
import { Toast } from './Toast';

export const TOAST_DURATION_MS = 4000;

/**
 * Draws the toast and the confirmation dialog. The root and every open sheet mount one, and only
 * the topmost draws: a sheet covers the root, and iOS presents a modal only from the top one.
 */
export function OverlayHost({ isRoot = false }: { isRoot?: boolean }): ReactElement | null {
  const hostId = useId();
  const { hostIds, toast, confirmation, registerHost, hideToast, answerConfirmation } =
    useOverlayStore((state) => state);

  useEffect(() => (isRoot ? undefined : registerHost(hostId)), [isRoot, hostId, registerHost]);

  useEffect(() => {
    if (!isRoot || !toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isRoot, toast, hideToast]);

  const isTopmost = isRoot ? hostIds.length === 0 : hostIds.at(-1) === hostId;
  if (!isTopmost) return null;
  return (
    <>
      {toast && <Toast {...toast} />}
      {confirmation && <ConfirmDialog {...confirmation.options} onAnswer={answerConfirmation} />}
    </>
  );
}
