import { PushPinIcon } from 'phosphor-react-native/src/icons/PushPin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconText } from '@/components/text/IconText';
import { Text } from '@/components/text/Text';

interface MessageBubbleProps {
  text: string;
  isOwn: boolean;
  isAnnouncement: boolean;
  /** For a message that others cannot see: a hidden or a refused one. */
  isOutlined?: boolean;
}

function getSurfaceClassName({ isOwn, isAnnouncement, isOutlined }: MessageBubbleProps): string {
  if (isOutlined) return 'border border-dashed border-text-tertiary';
  if (isAnnouncement) return 'bg-primary-container';
  return isOwn ? 'bg-primary' : 'bg-field';
}

export function MessageBubble(props: MessageBubbleProps): ReactElement {
  const { text, isOwn, isAnnouncement, isOutlined } = props;
  const isFilled = isOwn && !isAnnouncement && !isOutlined;
  const shapeClassName = isOwn ? 'self-end rounded-br-sm' : 'self-start rounded-bl-sm';
  return (
    <View
      className={`max-w-full gap-0.5 rounded-card px-3.5 py-2.5 ${shapeClassName} ${getSurfaceClassName(props)}`}
    >
      {isAnnouncement && (
        <IconText icon={PushPinIcon} variant="caption" tone="primary" iconTone="primary">
          Announcement
        </IconText>
      )}
      <Text tone={isFilled ? 'onFill' : 'default'}>{text}</Text>
    </View>
  );
}
