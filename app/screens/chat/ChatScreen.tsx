import { useIsFocused, useNavigation } from '@react-navigation/native';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import type { ReactElement } from 'react';

import { useChannelsQuery } from '@/api/channels';
import { isStaff, useCurrentUser } from '@/api/currentUser';
import { IconButton } from '@/components/buttons/IconButton';
import { ChannelRow } from '@/components/chat/ChannelRow';
import { ReconnectingBanner } from '@/components/chat/ReconnectingBanner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';
import { DataList } from '@/components/layout/DataList';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { useOpenTab } from '@/components/navigation/useOpenTab';

export function ChatScreen(): ReactElement {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const user = useCurrentUser();
  const query = useChannelsQuery(useIsFocused());
  return (
    <Screen>
      <ReconnectingBanner />
      <PageHeader
        overline={user.school.name}
        title="Chat"
        action={
          isStaff(user) && (
            <IconButton
              icon={FlagIcon}
              label="Reported messages"
              variant="outlined"
              onPress={() => navigation.navigate('MessageReports')}
            />
          )
        }
      />
      <QueryState query={query}>
        {(channels) => (
          <DataList
            data={channels}
            keyExtractor={(channel) => channel.id}
            renderItem={({ item }) => (
              <ChannelRow
                channel={item}
                onPress={() => navigation.navigate('Channel', { channelId: item.id })}
              />
            )}
            onRefresh={query.refetch}
            pagination={query}
            ListEmptyComponent={
              <EmptyState
                icon={ChatsCircleIcon}
                title="No chats yet"
                message={
                  isStaff(user)
                    ? 'Chats appear here for events that you publish, register for or post in.'
                    : 'Register for an event to ask its organizers questions.'
                }
                action={{ label: 'Browse events', onPress: () => openTab({ screen: 'Events' }) }}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
