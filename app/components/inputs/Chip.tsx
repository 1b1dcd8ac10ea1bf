import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon, type IconComponent } from '@/components/icons/Icon';
import { Text } from '@/components/text/Text';
import { useDeviceServices } from '@/device';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` for one choice among the chips, `checkbox` for several. */
  role?: 'radio' | 'checkbox';
  count?: number;
  dotColor?: string;
  icon?: IconComponent;
}

export function formatLabelWithCount(label: string, count: number | undefined): string {
  return count === undefined ? label : `${label} · ${count}`;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  count,
  dotColor,
  icon,
}: ChipProps): ReactElement {
  const { playHaptic } = useDeviceServices();
  const tone = isSelected ? 'onFill' : 'default';

  function selectChip(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={selectChip}
      className="shrink justify-center"
    >
      <View
        className={`min-h-small flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1 ${isSelected ? 'border-primary bg-primary' : 'border-outline bg-surface'}`}
      >
        {dotColor ? (
          <View
            className="h-2 w-2 rounded-full bg-on-fill"
            style={!isSelected && { backgroundColor: dotColor }}
          />
        ) : null}
        {icon && <Icon icon={icon} size="small" tone={tone} />}
        <Text variant="label" weight="medium" tone={tone} className="shrink">
          {formatLabelWithCount(label, count)}
        </Text>
      </View>
    </Touchable>
  );
}
