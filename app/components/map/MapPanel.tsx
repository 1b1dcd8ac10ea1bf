import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/buttons/IconButton';
import { SheetHandle } from '@/components/layout/SheetHandle';
import { Text } from '@/components/text/Text';
import { ELEVATION } from '@/theme/elevation';
import { DURATIONS_MS } from '@/theme/motion';
import { RADII } from '@/theme/sizing';
import { useTheme } from '@/theme/ThemeProvider';

const ENTRY_OFFSET_POINTS = 120;
const CLOSE_DISTANCE_POINTS = 64;
const DRAG_THRESHOLD_POINTS = 8;
const ANIMATION_CONFIG = { duration: DURATIONS_MS.normal };

export interface MapPanelFrame {
  onClose: () => void;
  /** Receives the height that the panel covers, in points. */
  onHeightChange?: (height: number) => void;
}

interface MapPanelProps extends MapPanelFrame {
  /** The accessibility label. */
  label: string;
  /** Stays in view, and closes the panel when dragged down. */
  header?: ReactNode;
  size: Pick<ViewStyle, 'flex' | 'height' | 'maxHeight'>;
  children: ReactNode;
}

/** A sheet that leaves the map above it usable. */
export function MapPanel({
  label,
  header,
  size,
  onClose,
  onHeightChange,
  children,
}: MapPanelProps): ReactElement {
  const { colors } = useTheme();
  const offset = useSharedValue(ENTRY_OFFSET_POINTS);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, ANIMATION_CONFIG)), [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_THRESHOLD_POINTS)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSE_DISTANCE_POINTS) scheduleOnRN(onClose);
      else offset.set(withTiming(0, ANIMATION_CONFIG));
    });

  return (
    <Animated.View
      role="region"
      aria-label={label}
      onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
      style={[
        {
          backgroundColor: colors.surface,
          borderTopLeftRadius: RADII.sheet,
          borderTopRightRadius: RADII.sheet,
        },
        ELEVATION.floating,
        size,
        slideStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <SheetHandle />
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

interface MapPanelHeaderProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  onBack?: () => void;
}

export function MapPanelHeader({
  title,
  subtitle,
  onClose,
  onBack,
}: MapPanelHeaderProps): ReactElement {
  return (
    <View className={`flex-row items-start gap-1 pr-2.5 ${onBack ? 'pl-2.5' : 'pl-page'}`}>
      {onBack && <IconButton icon={ArrowLeftIcon} label="Back to rooms" onPress={onBack} />}
      <View className="flex-1 py-2">
        <Text role="heading" variant="sheetTitle">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" weight="regular" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton icon={XIcon} label="Close" tone="tertiary" onPress={onClose} />
    </View>
  );
}
