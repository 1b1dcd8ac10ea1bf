import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.5;

interface SkeletonProps {
  children: ReactNode;
  className?: string;
}

/** Pulses its blocks, and is one "Loading" stop for screen readers. */
export function Skeleton({ children, className }: SkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label="Loading" className={className}>
        {children}
      </View>
    </Animated.View>
  );
}

/** `className` gives the size, as in `h-4 w-1/2`. */
export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={`rounded-control bg-track ${className}`} />;
}
