import type { Area } from '../Area';

export type ProfileTabParamList = {
  Profile: undefined;
};

export type ProfileParamList = Record<never, never>;

export const profileArea: Area<ProfileParamList> = {};
