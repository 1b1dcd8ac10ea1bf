import type { Area } from '../Area';

export type EventsTabParamList = {
  Events: undefined;
};

export type EventsParamList = {
  EventDetail: { eventId: string };
};

export const eventsArea: Area<EventsParamList> = {
  paths: { EventDetail: 'events/:eventId' },
};
