import type { Icon as PhosphorIcon, IconWeight } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFontScale } from '@/theme/fontScale';
import { ICON_SIZES } from '@/theme/sizing';
import { useTheme } from '@/theme/ThemeProvider';
import { TONE_ROLES, type Tone } from '@/theme/tones';

const MAX_ICON_SCALE = 1.4;

export type IconComponent = PhosphorIcon;

interface IconProps {
  icon: IconComponent;
  /** A named size grows with the font scale; a number of points is fixed. */
  size?: keyof typeof ICON_SIZES | number;
  tone?: Tone;
  weight?: IconWeight;
  className?: string;
}

/** Hidden from screen readers: the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  size = 'medium',
  tone = 'default',
  weight = 'regular',
  className,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const scale = Math.min(useFontScale(), MAX_ICON_SCALE);
  const pointSize = typeof size === 'number' ? size : Math.round(ICON_SIZES[size] * scale);
  return (
    <View aria-hidden className={className}>
      <Glyph size={pointSize} color={colors[TONE_ROLES[tone]]} weight={weight} />
    </View>
  );
}
