import { AdminCampusPlanScreen } from '@/screens/campusAdmin/AdminCampusPlanScreen';
import { AdminCategoriesScreen } from '@/screens/campusAdmin/AdminCategoriesScreen';
import { AdminCategoryEditorScreen } from '@/screens/campusAdmin/AdminCategoryEditorScreen';
import { AdminVenueEditorScreen } from '@/screens/campusAdmin/AdminVenueEditorScreen';
import { AdminVenuesScreen } from '@/screens/campusAdmin/AdminVenuesScreen';

import type { Area } from '../Area';
import { Stack } from '../Stack';

export type CampusAdminParamList = {
  AdminVenues: undefined;
  AdminVenueEditor: { venueId?: string };
  AdminCategories: undefined;
  AdminCategoryEditor: { categoryId?: string };
  AdminCampusPlan: undefined;
};

export const campusAdminArea: Area<CampusAdminParamList> = {
  renderScreens: (user) =>
    user.isAdmin && (
      <>
        <Stack.Screen name="AdminVenues" component={AdminVenuesScreen} />
        <Stack.Screen
          name="AdminVenueEditor"
          component={AdminVenueEditorScreen}
          initialParams={{}}
        />
        <Stack.Screen name="AdminCategories" component={AdminCategoriesScreen} />
        <Stack.Screen
          name="AdminCategoryEditor"
          component={AdminCategoryEditorScreen}
          initialParams={{}}
        />
        <Stack.Screen name="AdminCampusPlan" component={AdminCampusPlanScreen} />
      </>
    ),
  paths: {
    AdminVenues: 'admin/venues',
    AdminVenueEditor: 'admin/venues/edit',
    AdminCategories: 'admin/categories',
    AdminCategoryEditor: 'admin/categories/edit',
    AdminCampusPlan: 'admin/campus-plan',
  },
};
