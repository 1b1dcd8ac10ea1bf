import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/text/Text';
import { useFontScale } from '@/theme/fontScale';
import { useTheme } from '@/theme/ThemeProvider';

import { getProgressAccessibilityProps, getProgressFraction, type ProgressProps } from './progress';

const DIAMETER = 72;
const STROKE_WIDTH = 8;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

export function ProgressRing(progress: ProgressProps): ReactElement {
  const { colors } = useTheme();
  const size = DIAMETER * Math.max(1, (1 + useFontScale()) / 2);
  const fraction = getProgressFraction(progress);
  return (
    <View {...getProgressAccessibilityProps(progress)} style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${DIAMETER} ${DIAMETER}`}>
        <Circle {...CIRCLE_PROPS} stroke={colors.track} />
        {fraction > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text variant="cardTitle">{Math.round(fraction * 100)}%</Text>
      </View>
    </View>
  );
}
