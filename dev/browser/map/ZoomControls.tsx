import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { ELEVATION } from '@/theme/elevation';
import { ICON_SIZES, MIN_TOUCH_TARGET, PAGE_MARGIN, RADII } from '@/theme/sizing';
import { useTheme } from '@/theme/ThemeProvider';

const ZOOM_ACTIONS = [
  { label: 'Zoom in', factor: 2, Icon: PlusIcon },
  { label: 'Zoom out', factor: 0.5, Icon: MinusIcon },
];

interface ZoomControlsProps {
  bottomPadding: number;
  onZoom: (factor: number) => void;
}

export function ZoomControls({ bottomPadding, onZoom }: ZoomControlsProps): ReactElement {
  const { colors } = useTheme();
  const bottom = bottomPadding + PAGE_MARGIN;
  return (
    <View style={[styles.group, ELEVATION.featured, { backgroundColor: colors.surface, bottom }]}>
      {ZOOM_ACTIONS.map(({ label, factor, Icon }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          style={styles.button}
          onPress={() => onZoom(factor)}
        >
          <Icon size={ICON_SIZES.medium} color={colors.text} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { position: 'absolute', left: PAGE_MARGIN, borderRadius: RADII.control },
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
