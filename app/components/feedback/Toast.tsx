import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/icons/Icon';
import { Text } from '@/components/text/Text';
import { ELEVATION } from '@/theme/elevation';

import { NOTICE_TONES, type NoticeTone } from './Notice';

export interface ToastProps {
  message: string;
  tone: NoticeTone;
}

/** Floats at the top, clear of the keyboard and the bottom bars, and lets touches through. */
export function Toast({ message, tone }: ToastProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const { icon, contentTone } = NOTICE_TONES[tone];
  return (
    <View
      className="absolute inset-x-0 items-center px-3 pt-2"
      style={{ top, pointerEvents: 'none' }}
    >
      <View
        accessible
        role="status"
        className="w-full max-w-96 flex-row items-center gap-2.5 rounded-card border border-outline bg-surface p-4"
        style={ELEVATION.floating}
      >
        <Icon icon={icon} tone={contentTone} weight="fill" />
        <Text weight="medium" className="shrink">
          {message}
        </Text>
      </View>
    </View>
  );
}
