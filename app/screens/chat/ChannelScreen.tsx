import { useFocusEffect, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useChannelQuery } from '@/api/channels';
import { listPinnedAnnouncements, type ChatMessage } from '@/api/chatHistory';
import { useHistoryQuery } from '@/api/chatMessages';
import { subscribeToChannel } from '@/api/socket/channelSubscription';
import { ChannelHeader } from '@/components/chat/ChannelHeader';
import { Composer } from '@/components/chat/Composer';
import { Conversation } from '@/components/chat/Conversation';
import { ConversationSkeleton } from '@/components/chat/ConversationSkeleton';
import { MessageActionSheet } from '@/components/chat/MessageActionSheet';
import { PinnedAnnouncements } from '@/components/chat/PinnedAnnouncements';
import { ReadOnlyComposer } from '@/components/chat/ReadOnlyComposer';
import { ReconnectingBanner } from '@/components/chat/ReconnectingBanner';
import { useReadMark } from '@/components/chat/useReadMark';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { useRefetchOnFocus } from '@/components/navigation/useRefetchOnFocus';

const styles = StyleSheet.create({ fill: { flex: 1 } });

export function ChannelScreen({ route }: StaticScreenProps<{ channelId: string }>): ReactElement {
  const { channelId } = route.params;
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const channelQuery = useChannelQuery(channelId);
  const historyQuery = useHistoryQuery(channelId);
  // The message stays selected while its sheet closes and its action runs.
  const [selection, setSelection] = useState<{ message: ChatMessage; isOpen: boolean }>();
  const openActions = useCallback(
    (message: ChatMessage) => setSelection({ message, isOpen: true }),
    [],
  );
  useFocusEffect(useCallback(() => subscribeToChannel(channelId), [channelId]));
  useRefetchOnFocus(channelQuery.refetch);
  useReadMark(channelId, historyQuery.data);

  // A channel has its event's ID.
  const openEvent = (): void =>
    navigation.navigate('EventDetail', { eventId: channelId }, { pop: true });

  return (
    // The keyboard covers the home bar, so the composer's inset is taken off.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      <Screen>
        <ReconnectingBanner />
        <ChannelHeader
          channel={channelQuery.data}
          isKeyboardVisible={isKeyboardVisible}
          onBack={navigation.goBack}
          onOpenEvent={openEvent}
        />
        <QueryState
          query={channelQuery}
          skeleton={<ConversationSkeleton />}
          errorTitle="Couldn’t load this chat"
        >
          {(channel) => (
            <>
              {!isKeyboardVisible && (
                <PinnedAnnouncements
                  announcements={listPinnedAnnouncements(channel.announcements, historyQuery.data)}
                />
              )}
              <View className="flex-1 border-t border-outline">
                <Conversation
                  channelId={channelId}
                  historyQuery={historyQuery}
                  onOpenActions={openActions}
                />
              </View>
              {channel.readOnlyReason === null ? (
                <Composer channelId={channelId} />
              ) : (
                <ReadOnlyComposer reason={channel.readOnlyReason} onOpenEvent={openEvent} />
              )}
              {selection && (
                <MessageActionSheet
                  {...selection}
                  channel={channel}
                  onClose={() => setSelection({ ...selection, isOpen: false })}
                />
              )}
            </>
          )}
        </QueryState>
      </Screen>
    </KeyboardAvoidingView>
  );
}
