import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { CONTAINER_TONES, type ContainerTone } from '@/theme/tones';

interface DateTileProps {
  /** The date in the school's time zone, as `yyyy-MM-dd`. */
  dateKey: string;
  tone?: ContainerTone;
}

export function DateTile({ dateKey, tone = 'primary' }: DateTileProps): ReactElement {
  const { className, contentTone } = CONTAINER_TONES[tone];
  const date = parseISO(dateKey);
  return (
    <View
      accessible
      role="img"
      aria-label={format(date, 'd MMMM')}
      className={`min-w-[52px] items-center self-start rounded-control px-2 pb-1 pt-2 ${className}`}
    >
      <Text variant="badge" weight="semibold" tone={contentTone} className="uppercase">
        {format(date, 'MMM')}
      </Text>
      <Text variant="sheetTitle" tone={contentTone}>
        {format(date, 'd')}
      </Text>
    </View>
  );
}
