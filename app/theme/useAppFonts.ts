import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_600SemiBold } from '@expo-google-fonts/roboto/600SemiBold';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from './typography';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Roboto_400Regular,
  [FONT_FAMILIES.medium]: Roboto_500Medium,
  [FONT_FAMILIES.semibold]: Roboto_600SemiBold,
  [FONT_FAMILIES.bold]: Roboto_700Bold,
};

/** Returns true once loading has settled. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
