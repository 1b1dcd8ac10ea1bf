import { useFontScale } from '@/device';

import { LARGE_FONT_SCALE } from './sizing';

export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
