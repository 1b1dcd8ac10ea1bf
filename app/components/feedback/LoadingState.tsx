import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { ELEVATION } from '@/theme/elevation';

import { Spinner } from './Spinner';
import { useAnnouncement } from './useAnnouncement';

export const SLOW_LOADING_DELAY_MS = 3000;
const SLOW_MESSAGE = 'Still loading…';

/** Shows a skeleton, and a spinner over it once loading is slow. */
export function LoadingState({ children }: { children: ReactNode }): ReactElement {
  const [isSlow, setIsSlow] = useState(false);
  useAnnouncement(isSlow ? SLOW_MESSAGE : null);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_LOADING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View className="shrink grow overflow-hidden">
      {children}
      {isSlow && (
        <View className="absolute inset-0 items-center justify-center px-page">
          <View
            className="max-w-full flex-row items-center gap-2.5 rounded-sheet border border-outline bg-surface px-4 py-3"
            style={ELEVATION.featured}
          >
            <Spinner />
            <Text variant="label" className="shrink">
              {SLOW_MESSAGE}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}
