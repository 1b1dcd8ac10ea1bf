import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Tone } from '@/theme/tones';
import type { FontWeight, TextVariant } from '@/theme/typography';
import { useTextStyle } from '@/theme/useTextStyle';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: FontWeight;
}

export function Text({
  variant = 'body',
  tone = 'default',
  weight,
  style,
  ...props
}: TextProps): ReactElement {
  const textStyle = useTextStyle(variant, tone, weight);
  return <NativeText allowFontScaling={false} style={[textStyle, style]} {...props} />;
}
