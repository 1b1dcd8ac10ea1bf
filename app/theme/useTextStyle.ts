import type { TextStyle } from 'react-native';

import { useFontScale } from './fontScale';
import { useTheme } from './ThemeProvider';
import { TONE_ROLES, type Tone } from './tones';
import { FONT_FAMILIES, TYPOGRAPHY, type FontWeight, type TextVariant } from './typography';

/** Returns a style with the font scale applied, for an element with `allowFontScaling={false}`. */
export function useTextStyle(variant: TextVariant, tone: Tone, weight?: FontWeight): TextStyle {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const { weight: defaultWeight, maxScale = fontScale, ...style } = TYPOGRAPHY[variant];
  const scale = Math.min(fontScale, maxScale);
  return {
    ...style,
    color: colors[TONE_ROLES[tone]],
    fontFamily: FONT_FAMILIES[weight ?? defaultWeight],
    fontSize: style.fontSize * scale,
    lineHeight: Math.round(style.lineHeight * scale),
  };
}
