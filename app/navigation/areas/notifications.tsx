import type { Area } from '../Area';

export type NotificationsParamList = {
  Notifications: undefined;
};

export const notificationsArea: Area<NotificationsParamList> = {
  paths: { Notifications: 'notifications' },
};
