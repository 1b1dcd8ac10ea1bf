import type { Area } from '../Area';

export type MapTabParamList = {
  Map: { venueId?: string } | undefined;
};

export type MapParamList = Record<never, never>;

export const mapArea: Area<MapParamList> = {};
