import type { DeletionRequest } from '@/api/deletionRequests';

export function buildDeletionRequest(overrides: Partial<DeletionRequest> = {}): DeletionRequest {
  return {
    id: '05e40000-0000-4000-8000-000000000009',
    name: 'Liam Chen',
    email: 'liam.chen@northfield.example',
    role: 'student',
    status: 'pending',
    requestedAt: '2027-01-11T15:00:00Z',
    dueAt: '2027-02-10T15:00:00Z',
    daysLeft: 30,
    ...overrides,
  };
}
