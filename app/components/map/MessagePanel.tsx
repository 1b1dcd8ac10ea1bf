import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { MapPanel, MapPanelHeader, type MapPanelFrame } from './MapPanel';

interface MessagePanelProps extends MapPanelFrame {
  title: string;
  maxHeight: number;
  children: ReactNode;
}

export function MessagePanel({
  title,
  maxHeight,
  children,
  ...frame
}: MessagePanelProps): ReactElement {
  return (
    <MapPanel {...frame} label={title} size={{ maxHeight }}>
      <ScrollView className="grow-0">
        <MapPanelHeader title={title} onClose={frame.onClose} />
        <View className="px-page pb-5">{children}</View>
      </ScrollView>
    </MapPanel>
  );
}
