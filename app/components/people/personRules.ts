import type { ErrorMessages } from '@/api/errorMessages';
import type { SchoolUser, UserFields } from '@/api/users';
import type { FormErrors } from '@/lib/formErrors';

export const MAX_NAME_LENGTH = 120;
export const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const INVALID_EMAIL_MESSAGE = 'Enter an email address, like dana@example.com.';

export const EMAIL_ERROR_MESSAGES: ErrorMessages = {
  invalid_input: INVALID_EMAIL_MESSAGE,
  duplicate_email: 'Someone in your school already has this address.',
  email_managed_by_school: 'This address comes from their school account.',
  email_outside_school: ({ details }) =>
    `Staff and students need an address that ends in @${[details.allowedDomains].flat().join(' or @')}.`,
};

export const PERSON_ERROR_MESSAGES: ErrorMessages = {
  invalid_input: 'This name has characters that can’t be saved. Type it again.',
  last_admin: 'This is the school’s only admin. Make someone else an admin first.',
  admin_must_be_staff: 'Only staff can be admins.',
  sign_in_code_not_allowed: 'Sign-in codes are only for active parents and attendees.',
};

export function usesSignInCode(role: SchoolUser['role']): boolean {
  return role === 'parent' || role === 'attendee';
}

export function getPersonFields(user: SchoolUser | null): UserFields {
  return { name: user?.name ?? '', email: user?.email ?? '', role: user?.role ?? 'parent' };
}

export function normalizePersonFields({ name, email, role }: UserFields): UserFields {
  return { name: name.trim().replace(/\s+/g, ' '), email: email.trim().toLowerCase(), role };
}

export function validatePerson(fields: UserFields, isEmailFixed: boolean): FormErrors<UserFields> {
  const { name, email } = normalizePersonFields(fields);
  return {
    name: name ? undefined : 'Enter their name.',
    email: isEmailFixed || EMAIL_PATTERN.test(email) ? undefined : INVALID_EMAIL_MESSAGE,
  };
}
