import type { ImportResource } from '@/api/imports';
import { AdminFeaturesScreen } from '@/screens/schoolAdmin/AdminFeaturesScreen';
import { AdminImportScreen } from '@/screens/schoolAdmin/AdminImportScreen';
import { AdminPeopleScreen } from '@/screens/schoolAdmin/AdminPeopleScreen';
import { AuditLogScreen } from '@/screens/schoolAdmin/AuditLogScreen';

import type { Area } from '../Area';
import { Stack } from '../Stack';

export type SchoolAdminParamList = {
  AdminPeople: undefined;
  AdminImport: { resource: ImportResource };
  AdminFeatures: undefined;
  AuditLog: undefined;
};

export const schoolAdminArea: Area<SchoolAdminParamList> = {
  renderScreens: (user) =>
    user.isAdmin && (
      <>
        <Stack.Screen name="AdminPeople" component={AdminPeopleScreen} />
        <Stack.Screen name="AdminImport" component={AdminImportScreen} />
        <Stack.Screen name="AdminFeatures" component={AdminFeaturesScreen} />
        <Stack.Screen name="AuditLog" component={AuditLogScreen} />
      </>
    ),
  paths: {
    AdminPeople: 'admin/people',
    AdminImport: 'admin/import/:resource(users|venues)',
    AdminFeatures: 'admin/features',
    AuditLog: 'admin/audit-log',
  },
};
