import type { Area } from '../Area';

export type TicketsTabParamList = {
  MyEvents: undefined;
};

export type TicketsParamList = {
  Ticket: { registrationId: string };
};

export const ticketsArea: Area<TicketsParamList> = {
  paths: { Ticket: 'tickets/:registrationId' },
};
