import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

export const USER_POSITION_LABEL = 'You are here';

export function UserPositionDot(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={40} height={40}>
      <Circle cx={20} cy={20} r={20} fill={colors.location} fillOpacity={0.22} />
      <Circle
        cx={20}
        cy={20}
        r={8.5}
        fill={colors.location}
        stroke={colors.onFill}
        strokeWidth={3}
      />
    </Svg>
  );
}
