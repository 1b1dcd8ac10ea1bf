import type { ColorRole } from './colors';

/** The colour role of each tone that text and icons accept. */
export const TONE_ROLES = {
  default: 'text',
  secondary: 'textSecondary',
  tertiary: 'textTertiary',
  primary: 'primaryText',
  success: 'successText',
  warning: 'warningText',
  danger: 'dangerText',
  onFill: 'onFill',
} as const satisfies Record<string, ColorRole>;

export type Tone = keyof typeof TONE_ROLES;

/** Tinted backgrounds, each with the tone that is readable on it. */
export const CONTAINER_TONES = {
  neutral: { className: 'bg-field', contentTone: 'secondary' },
  primary: { className: 'bg-primary-container', contentTone: 'primary' },
  success: { className: 'bg-success-container', contentTone: 'success' },
  warning: { className: 'bg-warning-container', contentTone: 'warning' },
  danger: { className: 'bg-danger-container', contentTone: 'danger' },
} as const satisfies Record<string, { className: string; contentTone: Tone }>;

export type ContainerTone = keyof typeof CONTAINER_TONES;
