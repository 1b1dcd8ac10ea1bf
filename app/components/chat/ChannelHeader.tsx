import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactElement } from 'react';

import type { ChannelDetail } from '@/api/channels';
import { useTimeZone } from '@/api/useTimeZone';
import { IconButton } from '@/components/buttons/IconButton';
import { EventThumbnail } from '@/components/event/EventThumbnail';
import { StackHeader } from '@/components/layout/StackHeader';
import { formatDayAndTime } from '@/lib/schoolTime';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { useIsLargeText } from '@/theme/fontScale';

import { MutedUsersButton } from './MutedUsersButton';

/** About two lines. */
const MAX_SHORT_TITLE_LENGTH = 50;

interface ChannelHeaderProps {
  channel: ChannelDetail | undefined;
  isKeyboardVisible: boolean;
  onBack: () => void;
  onOpenEvent: () => void;
}

function formatSubtitle({ event }: ChannelDetail, timeZone: string, nowMs: number): string {
  if (event.status === 'cancelled') return 'Cancelled';
  if (event.status === 'draft' || event.startAt === null) return 'Draft';
  return `${formatDayAndTime(event.startAt, timeZone, nowMs)} · ${event.takenSeatCount} registered`;
}

export function ChannelHeader({
  channel,
  isKeyboardVisible,
  onBack,
  onOpenEvent,
}: ChannelHeaderProps): ReactElement {
  const timeZone = useTimeZone();
  const nowMs = useCurrentTime();
  const isLargeText = useIsLargeText();
  if (!channel) return <StackHeader title="Chat" onBack={onBack} />;
  // The header does not scroll, so a tall title would leave no room for the messages.
  const isCompact =
    isLargeText || (isKeyboardVisible && channel.event.title.length > MAX_SHORT_TITLE_LENGTH);
  return (
    <StackHeader
      title={isCompact ? 'Chat' : channel.event.title}
      subtitle={isCompact ? undefined : formatSubtitle(channel, timeZone, nowMs)}
      onBack={onBack}
      leading={<EventThumbnail event={channel.event} size="small" />}
      actions={
        <>
          {channel.mutedUsers.length > 0 && <MutedUsersButton channel={channel} />}
          <IconButton
            icon={InfoIcon}
            label={`Details of ${channel.event.title}`}
            onPress={onOpenEvent}
          />
        </>
      }
    />
  );
}
