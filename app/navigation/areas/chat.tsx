import type { Area } from '../Area';

export type ChatTabParamList = {
  Chat: undefined;
};

export type ChatParamList = {
  Channel: { channelId: string };
  MessageReports: undefined;
};

export const chatArea: Area<ChatParamList> = {
  paths: { Channel: 'channels/:channelId', MessageReports: 'message-reports' },
};
