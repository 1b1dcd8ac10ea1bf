import { useIsFocused, useNavigation } from '@react-navigation/native';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import type { ReactElement } from 'react';

import { useChannelsQuery } from '@/api/channels';
import { isStaff, useCurrentUser } from '@/api/currentUser';
import { ChannelRow } from '@/components/chat/ChannelRow';
import { ReconnectingBanner } from '@/components/chat/ReconnectingBanner';
import { ReportsButton } from '@/components/chat/ReportsButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';
import { RefreshFailureNotice } from '@/components/feedback/RefreshFailureNotice';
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
        action={isStaff(user) && <ReportsButton />}
      />
      <QueryState query={query} errorTitle="Couldn’t load your chats">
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
            ListHeaderComponent={<RefreshFailureNotice query={query} className="mb-3" />}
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
