import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { PaperPlaneRightIcon } from 'phosphor-react-native/src/icons/PaperPlaneRight';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_MESSAGE_CODE_POINTS } from '@/api/chatHistory';
import { hasFeature, isStaff, useCurrentUser } from '@/api/currentUser';
import { IconButton } from '@/components/buttons/IconButton';
import { Chip } from '@/components/inputs/Chip';
import { TextInput } from '@/components/inputs/TextInput';
import { BottomBar } from '@/components/layout/BottomBar';
import { Text } from '@/components/text/Text';
import { useDeviceServices } from '@/device';
import { countCodePoints, removeLoneSurrogates } from '@/lib/codePoints';
import { setChatDraft, useChatDraftStore } from '@/stores/chatDrafts';
import { enqueueMessage } from '@/stores/chatOutbox';
import { useIsLargeText } from '@/theme/fontScale';
import { useTextStyle } from '@/theme/useTextStyle';

const COUNTER_THRESHOLD_CODE_POINTS = 1800;
const INPUT_PADDING_POINTS = 10;
/** A longer text scrolls inside the field. */
const INPUT_STYLE = {
  maxHeight: 132,
  paddingTop: INPUT_PADDING_POINTS,
  paddingBottom: INPUT_PADDING_POINTS,
};

function getPlaceholder(isStaffUser: boolean, isAnnouncement: boolean): string {
  if (isAnnouncement) return 'Write an announcement';
  return isStaffUser ? 'Write a message' : 'Ask a question';
}

export function Composer({ channelId }: { channelId: string }): ReactElement {
  const user = useCurrentUser();
  const { createUuid } = useDeviceServices();
  const isLargeText = useIsLargeText();
  const { lineHeight = 0 } = useTextStyle('input', 'default');
  const draft = useChatDraftStore((drafts) => drafts[channelId] ?? '');
  const [isAnnouncementSelected, setIsAnnouncementSelected] = useState(false);
  const hasChat = hasFeature(user, 'chat');
  const isAnnouncement = isAnnouncementSelected || !hasChat;
  // The error for an unparsable frame names no message, so that message would block the outbox.
  const text = removeLoneSurrogates(draft).trim();
  const codePointCount = countCodePoints(text);
  const isTooLong = codePointCount > MAX_MESSAGE_CODE_POINTS;

  function sendMessage(): void {
    enqueueMessage({ channelId, clientMessageId: createUuid(), text, isAnnouncement });
    setChatDraft(channelId, '');
    setIsAnnouncementSelected(false);
  }

  return (
    <BottomBar>
      <View className="gap-1">
        {isStaff(user) && (
          <View className="flex-row flex-wrap items-center gap-x-3">
            {hasChat && (
              <Chip
                role="checkbox"
                label="Announcement"
                icon={MegaphoneIcon}
                isSelected={isAnnouncementSelected}
                onPress={() => setIsAnnouncementSelected(!isAnnouncementSelected)}
              />
            )}
            {isAnnouncement && (
              <Text variant="caption" tone="secondary" className="shrink py-1">
                Pins it and notifies registrants
              </Text>
            )}
          </View>
        )}
        <View className="flex-row items-end gap-3">
          <View className="min-h-medium flex-1 justify-center rounded-sheet bg-field px-4">
            <TextInput
              multiline
              aria-label="Message"
              placeholder={isLargeText ? 'Message' : getPlaceholder(isStaff(user), isAnnouncement)}
              value={draft}
              onChangeText={(value) => setChatDraft(channelId, value)}
              style={[
                INPUT_STYLE,
                draft === '' && { maxHeight: lineHeight + 2 * INPUT_PADDING_POINTS },
              ]}
            />
          </View>
          <IconButton
            icon={PaperPlaneRightIcon}
            label={isAnnouncement ? 'Send announcement' : 'Send'}
            variant="primary"
            isFilled
            isDisabled={text === '' || isTooLong}
            onPress={sendMessage}
          />
        </View>
        {codePointCount >= COUNTER_THRESHOLD_CODE_POINTS && (
          <Text
            variant="caption"
            tone={isTooLong ? 'danger' : 'secondary'}
            aria-live="polite"
            className="px-4"
          >
            {`${codePointCount} / ${MAX_MESSAGE_CODE_POINTS}${isTooLong ? ' · Too long to send' : ''}`}
          </Text>
        )}
      </View>
    </BottomBar>
  );
}
