import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactElement } from 'react';

import type { ChannelDetail } from '@/api/channels';
import { useTimeZone } from '@/api/useTimeZone';
import { IconButton } from '@/components/buttons/IconButton';
import { EventThumbnail } from '@/components/event/EventThumbnail';
import { StackHeader } from '@/components/layout/StackHeader';
import { formatDayAndTime } from '@/lib/schoolTime';
import { useIsLargeText } from '@/theme/fontScale';

import { MutedUsersButton } from './MutedUsersButton';

interface ChannelHeaderProps {
  channel: ChannelDetail | undefined;
  onBack: () => void;
  onOpenEvent: () => void;
}

function formatSubtitle({ event }: ChannelDetail, timeZone: string): string {
  if (event.status === 'cancelled') return 'Cancelled';
  if (event.status === 'draft' || event.startAt === null) return 'Draft';
  return `${formatDayAndTime(event.startAt, timeZone)} · ${event.takenSeatCount} registered`;
}

export function ChannelHeader({ channel, onBack, onOpenEvent }: ChannelHeaderProps): ReactElement {
  const timeZone = useTimeZone();
  const isLargeText = useIsLargeText();
  if (!channel) return <StackHeader title="Chat" onBack={onBack} />;
  return (
    <StackHeader
      // The header does not scroll, and an enlarged title would leave no room for the messages.
      title={isLargeText ? 'Chat' : channel.event.title}
      subtitle={isLargeText ? undefined : formatSubtitle(channel, timeZone)}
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
