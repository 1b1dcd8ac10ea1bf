import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { IconComponent } from '@/components/icons/Icon';
import { DURATIONS_MS } from '@/theme/motion';

import { ChoiceRow, type ChoiceRowProps } from './ChoiceRow';

const THUMB_TRAVEL = 20;

/** Only a picture of the state: the platform's Switch would be a second, smaller control. */
function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.fast }) },
    ],
  }));
  return (
    <View
      className={`h-7 w-12 justify-center rounded-full border px-[3px] ${isOn ? 'border-primary bg-primary' : 'border-text-tertiary bg-track'}`}
    >
      <Animated.View style={thumbStyle}>
        <View className={`h-5 w-5 rounded-full ${isOn ? 'bg-on-fill' : 'bg-text-tertiary'}`} />
      </Animated.View>
    </View>
  );
}

interface SwitchRowProps extends ChoiceRowProps {
  icon?: IconComponent;
}

export function SwitchRow(props: SwitchRowProps): ReactElement {
  return (
    <ChoiceRow {...props} role="switch" trailing={<SwitchIndicator isOn={props.isChecked} />} />
  );
}
