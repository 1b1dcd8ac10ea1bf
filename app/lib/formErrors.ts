/** The user's message for each invalid field. */
export type FormErrors<Form> = Partial<Record<keyof Form, string>>;

export function hasErrors(errors: FormErrors<object>): boolean {
  return Object.values(errors).some(Boolean);
}
