export const CERTIFICATE_TYPES = [
  { value: 'none', label: 'No certificate', description: undefined },
  { value: 'participation', label: 'Participation', description: 'For everyone who checks in' },
  { value: 'completion', label: 'Completion', description: 'For those you mark as complete' },
] as const;

export const CERTIFICATE_TEMPLATES = [
  {
    value: 'classic',
    label: 'Classic',
    preview: require('../../../../assets/certificates/classic.png'),
  },
  {
    value: 'modern',
    label: 'Modern',
    preview: require('../../../../assets/certificates/modern.png'),
  },
  {
    value: 'festive',
    label: 'Festive',
    preview: require('../../../../assets/certificates/festive.png'),
  },
] as const;
