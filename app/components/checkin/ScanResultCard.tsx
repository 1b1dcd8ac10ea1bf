import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTimeZone } from '@/api/useTimeZone';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { Icon } from '@/components/icons/Icon';
import { Text } from '@/components/text/Text';
import { useIsLargeText } from '@/theme/fontScale';

import type { RosterEvent } from './attendance';
import { describeScanResult } from './checkinText';
import { getResultAppearance } from './resultAppearance';
import type { ScanResult } from './scanResult';

const ICON_SIZE = 56;

interface ScanResultCardProps {
  result: ScanResult;
  event: RosterEvent | undefined;
}

/** Give it `key={result.id}`, so that a repeat of the same words is announced again. */
export function ScanResultCard({ result, event }: ScanResultCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { title, name, detail } = describeScanResult(result, event, useTimeZone());
  const { className, icon } = getResultAppearance(result.kind);
  useAnnouncement([title, name, detail].filter(Boolean).join('. '));
  return (
    <View
      accessible
      role="alert"
      className={`flex-row items-center rounded-sheet ${isLargeText ? 'gap-2 p-3' : 'gap-4 p-5'} ${className}`}
    >
      <Icon icon={icon} size={isLargeText ? 'large' : ICON_SIZE} tone="onFill" weight="fill" />
      <View className="flex-1 gap-0.5">
        <Text variant={isLargeText ? 'body' : 'title'} weight="bold" tone="onFill">
          {title}
        </Text>
        {name ? (
          <Text variant={isLargeText ? 'supporting' : 'heading'} weight="medium" tone="onFill">
            {name}
          </Text>
        ) : null}
        <Text variant={isLargeText ? 'caption' : 'label'} weight="regular" tone="onFill">
          {detail}
        </Text>
      </View>
    </View>
  );
}
