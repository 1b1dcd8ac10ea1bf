import type { CurrentUser } from '@/api/currentUser';

export function buildSchool(overrides: Partial<CurrentUser['school']> = {}): CurrentUser['school'] {
  return {
    id: '5c400100-0000-4000-8000-000000000001',
    name: 'Northfield Academy',
    timezone: 'America/New_York',
    features: ['chat', 'certificates', 'map'],
    ticketPublicKey: '11qYAYKxCrfVS_7TyWQHOg7hcvPapiMlrwIaaPcHURo',
    ...overrides,
  };
}

export function buildUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: '05e40000-0000-4000-8000-000000000001',
    name: 'Maya Okafor',
    email: 'maya.okafor@northfield.example',
    role: 'student',
    isAdmin: false,
    mutedNotificationKinds: [],
    deletionDueAt: null,
    deletionRequestedAt: null,
    school: buildSchool(),
    ...overrides,
  };
}

export function buildStaffUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return buildUser({
    id: '05e40000-0000-4000-8000-000000000002',
    name: 'Priya Raman',
    email: 'priya.raman@northfield.example',
    role: 'staff',
    ...overrides,
  });
}
