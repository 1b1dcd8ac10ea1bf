import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { PushPinIcon } from 'phosphor-react-native/src/icons/PushPin';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ChatMessage } from '@/api/chatHistory';
import { useTimeZone } from '@/api/useTimeZone';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { Sheet } from '@/components/layout/Sheet';
import { Text } from '@/components/text/Text';
import { formatDayAndTime } from '@/lib/schoolTime';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { useIsLargeText } from '@/theme/fontScale';

/** Shows the start of the first announcement, and opens all of them in full. */
export function PinnedAnnouncements({
  announcements,
}: {
  announcements: ChatMessage[];
}): ReactElement | null {
  const timeZone = useTimeZone();
  const nowMs = useCurrentTime();
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [latest] = announcements;
  if (latest === undefined) return null;

  const counter = announcements.length > 1 ? ` · 1 of ${announcements.length}` : '';
  return (
    <>
      <Touchable
        aria-label={`Pinned announcement${counter}: ${latest.text}`}
        accessibilityHint="Opens all announcements"
        onPress={() => setIsSheetOpen(true)}
        className="mx-page mb-2.5 flex-row gap-2.5 rounded-card bg-primary-container p-3"
      >
        <Icon icon={PushPinIcon} tone="primary" weight="fill" />
        <View className="flex-1 gap-0.5">
          {!isLargeText && (
            <Text variant="eyebrow" tone="primary">
              Announcement{counter}
            </Text>
          )}
          <Text variant="label" weight="regular" numberOfLines={isLargeText ? 1 : 2}>
            {latest.text}
          </Text>
        </View>
        <Icon icon={CaretDownIcon} size="small" tone="secondary" />
      </Touchable>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="Pinned">
        {announcements.map(({ id, text, authorName, sentAt }) => (
          <View key={id} accessible className="gap-1 rounded-card bg-primary-container p-3">
            <Text>{text}</Text>
            <Text variant="caption" tone="secondary">
              {authorName} · {formatDayAndTime(sentAt, timeZone, nowMs)}
            </Text>
          </View>
        ))}
      </Sheet>
    </>
  );
}
