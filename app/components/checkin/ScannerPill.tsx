import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/icons/Icon';
import { Text } from '@/components/text/Text';

interface ScannerPillProps {
  label: string;
  icon?: IconComponent;
  isWarning?: boolean;
}

/** Opaque, so that it stays legible over any camera image. */
export function ScannerPill({ label, icon, isWarning = false }: ScannerPillProps): ReactElement {
  const tone = isWarning ? 'warning' : 'default';
  return (
    <View
      className={`max-w-full flex-row items-center gap-1.5 rounded-card px-3 py-1.5 ${isWarning ? 'bg-warning-container' : 'bg-track'}`}
    >
      {icon && <Icon icon={icon} size="tiny" tone={tone} weight="bold" />}
      <Text variant="supporting" weight="semibold" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
