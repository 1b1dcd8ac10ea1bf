import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { TONE_ROLES, type Tone } from '@/theme/tones';

interface SpinnerProps {
  tone?: Tone;
  /** Without a label, the spinner is hidden from screen readers. */
  label?: string;
}

export function Spinner({ tone = 'primary', label }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator color={colors[TONE_ROLES[tone]]} aria-label={label} aria-hidden={!label} />
  );
}
