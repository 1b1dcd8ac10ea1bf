import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Text } from '@/components/text/Text';
import { useDeviceServices } from '@/device';
import { ELEVATION } from '@/theme/elevation';
import { useIsLargeText } from '@/theme/fontScale';

import { formatLabelWithCount } from './Chip';

export interface Segment<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface SegmentedControlProps<Value> {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

/** Segments share the width equally, and wrap at large font scales. */
export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
  className = '',
}: SegmentedControlProps<Value>): ReactElement {
  const { playHaptic } = useDeviceServices();
  const isLargeText = useIsLargeText();

  function selectSegment(nextValue: Value): void {
    playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <View role="tablist" className={`flex-row flex-wrap rounded-control bg-track ${className}`}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectSegment(segment.value)}
            className={`p-[3px] ${isLargeText ? 'max-w-full grow' : 'flex-1'}`}
          >
            <View
              className={`grow justify-center rounded-[9px] px-1.5 py-1 ${isSelected ? 'bg-surface' : ''}`}
              style={isSelected && ELEVATION.control}
            >
              <Text
                variant="label"
                tone={isSelected ? 'default' : 'secondary'}
                className="text-center"
              >
                {formatLabelWithCount(segment.label, segment.count)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
