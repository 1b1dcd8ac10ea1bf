import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';

/** Has no illustration, so that it fits above the keyboard. */
export function NoVenueMatches({ query }: { query: string }): ReactElement {
  return (
    <View className="gap-1 py-4">
      <Text role="heading" variant="cardTitle" className="text-center">
        Nothing matches “{query.trim()}”
      </Text>
      <Text tone="secondary" className="text-center">
        Try a room, a building or a floor.
      </Text>
    </View>
  );
}
