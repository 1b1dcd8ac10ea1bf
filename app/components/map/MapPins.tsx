import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from '@/components/icons/Icon';
import { Text } from '@/components/text/Text';
import { ELEVATION } from '@/theme/elevation';
import { useIsLargeText } from '@/theme/fontScale';
import { ICON_SIZES } from '@/theme/sizing';
import { useTheme } from '@/theme/ThemeProvider';

export function VenueGroupPin({ venueCount }: { venueCount: number }): ReactElement {
  const isLargeText = useIsLargeText();
  // The padding completes the touch target, and keeps the shadow inside Android's marker bitmap.
  return (
    <View className="p-1">
      <View
        className={`items-center justify-center rounded-full border-2 border-on-fill bg-primary px-1.5 ${isLargeText ? 'min-h-11 min-w-11' : 'min-h-9 min-w-9'}`}
        style={ELEVATION.control}
      >
        {venueCount === 1 ? (
          <Icon icon={MapPinIcon} size={ICON_SIZES.small} tone="onFill" weight="fill" />
        ) : (
          <Text variant="label" weight="bold" tone="onFill">
            {venueCount}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Its tip is at the bottom centre. */
export function SelectedPin(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={44} height={52}>
      <Path
        d="M22 50C18 47 3 35 3 21a19 19 0 0 1 38 0C41 35 26 47 22 50Z"
        fill={colors.primary}
        stroke={colors.onFill}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={22} cy={21} r={7} fill={colors.onFill} />
    </Svg>
  );
}
