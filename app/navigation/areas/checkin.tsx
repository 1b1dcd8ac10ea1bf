import type { Area } from '../Area';

export type CheckinParamList = {
  Scanner: { eventId: string };
  Attendees: { eventId: string };
};

export const checkinArea: Area<CheckinParamList> = {
  paths: { Scanner: 'events/:eventId/scanner', Attendees: 'events/:eventId/attendees' },
};
