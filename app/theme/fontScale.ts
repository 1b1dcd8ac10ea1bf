import { createContext, useContext } from 'react';

import { LARGE_FONT_SCALE } from './sizing';

export const FontScaleContext = createContext(1);

export function useFontScale(): number {
  return useContext(FontScaleContext);
}

export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
