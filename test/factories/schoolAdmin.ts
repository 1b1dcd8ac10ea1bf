import type { AuditLogEntry } from '@/api/auditLog';
import type { ImportResult } from '@/api/imports';
import type { SchoolUser } from '@/api/users';

import { buildStaffUser } from './users';

export const ADMIN_USER = buildStaffUser({ isAdmin: true });

export function buildSchoolUser(overrides: Partial<SchoolUser> = {}): SchoolUser {
  return {
    id: '05e40000-0000-4000-8000-000000000009',
    name: 'Dana Okafor',
    email: 'dana@mail.example',
    role: 'parent',
    isAdmin: false,
    state: 'not_signed_in',
    hasSchoolAccount: false,
    signInCodeExpiresAt: null,
    ...overrides,
  };
}

export function buildImportResult(overrides: Partial<ImportResult> = {}): ImportResult {
  return {
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    errorCount: 0,
    errors: [],
    warningCount: 0,
    warnings: [],
    sampleRows: [],
    ...overrides,
  };
}

export function buildAuditLogEntry(overrides: Partial<AuditLogEntry> = {}): AuditLogEntry {
  return {
    id: 'a0d17000-0000-4000-8000-000000000001',
    action: 'features_changed',
    actorId: ADMIN_USER.id,
    subjectUserId: null,
    eventId: null,
    description: 'Priya Raman turned chat off.',
    createdAt: '2027-01-11T14:05:00Z',
    ...overrides,
  };
}
