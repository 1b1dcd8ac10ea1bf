import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { PushPinIcon } from 'phosphor-react-native/src/icons/PushPin';
import { SmileySadIcon } from 'phosphor-react-native/src/icons/SmileySad';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { useState, type ReactElement } from 'react';

import type { ChannelDetail } from '@/api/channels';
import type { ChatMessage } from '@/api/chatHistory';
import { isStaff, useCurrentUser } from '@/api/currentUser';
import { ActionSheet, type SheetAction } from '@/components/layout/ActionSheet';

import { formatMessagePreview, REPORT_REASON_LABELS } from './chatLabels';
import { useModerationActions } from './useModerationActions';

const REPORT_REASONS = [
  { reason: 'bullying', icon: SmileySadIcon },
  { reason: 'inappropriate', icon: ProhibitIcon },
  { reason: 'safety', icon: LifebuoyIcon },
  { reason: 'spam', icon: BellIcon },
  { reason: 'other', icon: DotsThreeIcon },
] as const;

interface MessageActionSheetProps {
  channel: ChannelDetail;
  message: ChatMessage;
  isOpen: boolean;
  onClose: () => void;
}

export function MessageActionSheet({
  channel,
  message,
  isOpen,
  onClose,
}: MessageActionSheetProps): ReactElement {
  const user = useCurrentUser();
  const moderation = useModerationActions();
  const [isChoosingReason, setIsChoosingReason] = useState(false);
  const author = { id: message.authorId ?? '', name: message.authorName ?? '' };
  const isOwn = author.id === user.id;
  const canModerate = isStaff(user) && message.state === 'visible';
  const canMute = isStaff(user) && !message.isAuthorStaff;
  const isMuted = channel.mutedUsers.some(({ id }) => id === author.id);
  const canAnnounce =
    canModerate && message.isAuthorStaff && !message.isAnnouncement && !channel.readOnlyReason;

  const actions: (SheetAction | false)[] = [
    canAnnounce && {
      label: 'Mark as announcement',
      icon: PushPinIcon,
      onPress: () => moderation.markAsAnnouncement(message),
    },
    !isOwn && { label: 'Report', icon: FlagIcon, onPress: () => setIsChoosingReason(true) },
    canMute && {
      label: `${isMuted ? 'Unmute' : 'Mute'} ${author.name}`,
      icon: isMuted ? SpeakerHighIcon : SpeakerSlashIcon,
      onPress: () => (isMuted ? moderation.unmuteUser : moderation.muteUser)(channel.id, author),
    },
    canModerate && {
      label: 'Hide',
      icon: EyeSlashIcon,
      isDestructive: true,
      onPress: () => moderation.hideMessage(message),
    },
  ];
  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={isOwn ? 'Your message' : author.name}
        subtitle={formatMessagePreview(message.text)}
        actions={actions.filter((action) => action !== false)}
      />
      <ActionSheet
        isOpen={isChoosingReason}
        onClose={() => setIsChoosingReason(false)}
        title="What’s wrong?"
        subtitle={`Your report goes to ${message.isAuthorStaff ? 'the school’s admins' : 'school staff'}. ${author.name} won’t see it.`}
        actions={REPORT_REASONS.map(({ reason, icon }) => ({
          label: REPORT_REASON_LABELS[reason],
          icon,
          onPress: () => moderation.reportMessage(message, reason),
        }))}
      />
    </>
  );
}
