import type { NoticeTone } from './Notice';
import { useOverlayStore } from './overlayStore';

/** Returns a function that shows and announces a short message. The default tone is `success`. */
export function useToast(): (message: string, tone?: NoticeTone) => void {
  return useOverlayStore((state) => state.showToast);
}
