import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

/** The roof, belfry, bell, clapper and base of assets/mark.svg. */
const MARK_PATHS = [
  'M48 3c4 12 14 21 28 26a2.5 2.5 0 0 1-1 5H21a2.5 2.5 0 0 1-1-5C34 24 44 15 48 3z',
  'M24 37.5h48V83h-7.5V59.5a16.5 16.5 0 0 0-33 0V83H24z',
  'M48 49a2 2 0 0 1 2 2v.6c4.4.9 7 4.6 7 9.4 0 5 1 7 3 9.2.8.9.2 2.3-1 2.3H37c-1.2 0-1.8-1.4-1-2.3 2-2.2 3-4.2 3-9.2 0-4.8 2.6-8.5 7-9.4V51a2 2 0 0 1 2-2z',
  'M44 74.5h8a4 4 0 0 1-8 0z',
  'M21 86.5h54a3 3 0 0 1 0 6H21a3 3 0 0 1 0-6z',
];

const MARK_FRACTION = 0.68;
const RADIUS_FRACTION = 0.26;

/** The app icon: a bell tower on a tile whose side is `size` points. */
export function BrandMark({ size = 64 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      className="items-center justify-center bg-primary"
      style={{ width: size, height: size, borderRadius: size * RADIUS_FRACTION }}
    >
      <Svg width={size * MARK_FRACTION} height={size * MARK_FRACTION} viewBox="0 0 96 96">
        {MARK_PATHS.map((path) => (
          <Path key={path} d={path} fill={colors.onFill} />
        ))}
      </Svg>
    </View>
  );
}
