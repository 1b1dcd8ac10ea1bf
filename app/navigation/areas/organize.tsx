import type { Area } from '../Area';

export type OrganizeTabParamList = {
  Organize: undefined;
};

export type OrganizeParamList = {
  EventEditor: { eventId?: string } | undefined;
};

export const organizeArea: Area<OrganizeParamList> = {
  paths: { EventEditor: 'event-editor/:eventId?' },
};
