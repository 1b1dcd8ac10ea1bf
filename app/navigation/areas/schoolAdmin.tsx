import type { Area } from '../Area';

export type SchoolAdminParamList = {
  AdminPeople: undefined;
  AdminImport: { resource: 'venues' | 'users' };
  AdminFeatures: undefined;
  AuditLog: undefined;
  DeletionRequests: undefined;
};

export const schoolAdminArea: Area<SchoolAdminParamList> = {
  paths: {
    AdminPeople: 'admin/people',
    AdminImport: 'admin/import/:resource',
    AdminFeatures: 'admin/features',
    AuditLog: 'admin/audit-log',
    DeletionRequests: 'deletion-requests',
  },
};
