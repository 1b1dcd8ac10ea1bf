import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';

import { useTotalUnreadCount } from '@/api/channels';
import { hasFeature, isStaff } from '@/api/currentUser';
import { SocketWork } from '@/components/chat/SocketWork';
import { ChannelScreen } from '@/screens/chat/ChannelScreen';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import { MessageReportsScreen } from '@/screens/chat/MessageReportsScreen';

import type { Area } from '../Area';
import { Stack } from '../Stack';

export type ChatTabParamList = {
  Chat: undefined;
};

export type ChatParamList = {
  Channel: { channelId: string };
  MessageReports: undefined;
};

export const chatArea: Area<ChatParamList> = {
  tab: {
    name: 'Chat',
    path: 'chat',
    label: 'Chat',
    icon: ChatCircleIcon,
    component: ChatScreen,
    isVisible: (user) => hasFeature(user, 'chat'),
    useBadgeCount: useTotalUnreadCount,
  },
  renderScreens: (user) => (
    <>
      <Stack.Screen
        name="Channel"
        component={ChannelScreen}
        getId={({ params }) => params.channelId}
      />
      {isStaff(user) && <Stack.Screen name="MessageReports" component={MessageReportsScreen} />}
    </>
  ),
  paths: { Channel: 'channels/:channelId', MessageReports: 'message-reports' },
  BackgroundWork: SocketWork,
};
