import type { ImportResource } from '@/api/imports';

export interface ImportColumn {
  name: string;
  description: string;
  isRequired?: boolean;
}

export interface ImportFormat {
  title: string;
  nouns: [singular: string, plural: string];
  introduction: string;
  columns: ImportColumn[];
}

export const IMPORT_FORMATS: Record<ImportResource, ImportFormat> = {
  users: {
    title: 'Import people',
    nouns: ['person', 'people'],
    introduction: 'People are matched by email, so you can import an updated list at any time.',
    columns: [
      { name: 'name', description: 'Or two columns, first name and last name', isRequired: true },
      { name: 'email', description: 'A school address for staff and students', isRequired: true },
      { name: 'role', description: 'Student, parent, staff or attendee' },
    ],
  },
  venues: {
    title: 'Import venues',
    nouns: ['venue', 'venues'],
    introduction:
      'Give coordinates once for each building. A room without any takes its building’s.',
    columns: [
      { name: 'name', description: 'Like Science Lab 3', isRequired: true },
      { name: 'building', description: 'Like Science Block' },
      { name: 'floor', description: 'Like Ground or 2' },
      { name: 'lat', description: 'Latitude, like 42.3601' },
      { name: 'lng', description: 'Longitude, like -71.0589' },
      { name: 'notes', description: 'Directions to the room' },
    ],
  },
};

export function buildTemplateCsv({ columns }: ImportFormat): string {
  return `${columns.map(({ name }) => name).join(',')}\r\n`;
}
