import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { useState, type ReactElement } from 'react';

import type { ChannelDetail } from '@/api/channels';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { Sheet } from '@/components/layout/Sheet';

import { useModerationActions } from './useModerationActions';

/** Reaches a muted user whose messages are all hidden. */
export function MutedUsersButton({ channel }: { channel: ChannelDetail }): ReactElement {
  const { unmuteUser, isPending } = useModerationActions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={SpeakerSlashIcon} label="Muted people" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Muted people"
        subtitle="They can read this chat but can’t post."
      >
        <ListGroup>
          {channel.mutedUsers.map((user) => (
            <ListRow
              key={user.id}
              title={user.name}
              action={
                <Button
                  label="Unmute"
                  accessibilityLabel={`Unmute ${user.name}`}
                  variant="tinted"
                  size="small"
                  isDisabled={isPending}
                  onPress={() => unmuteUser(channel.id, user)}
                />
              }
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
