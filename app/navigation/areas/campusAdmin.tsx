import type { Area } from '../Area';

export type CampusAdminParamList = {
  AdminVenues: undefined;
  AdminCategories: undefined;
  AdminCampusPlan: undefined;
};

export const campusAdminArea: Area<CampusAdminParamList> = {
  paths: {
    AdminVenues: 'admin/venues',
    AdminCategories: 'admin/categories',
    AdminCampusPlan: 'admin/campus-plan',
  },
};
