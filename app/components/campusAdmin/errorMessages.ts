import type { ApiError } from '@/api/ApiError';
import type { ErrorMessages } from '@/api/errorMessages';

function formatUsage({ details }: ApiError, noun: string): string {
  const isSingle = details.eventCount === 1;
  const subject = isSingle ? '1 event uses' : `${details.eventCount} events use`;
  return `${subject} this ${noun}, so it can’t be deleted. Past events and drafts count too.`;
}

export const CAMPUS_ERROR_MESSAGES = {
  duplicate_venue: 'A venue with this name, building and floor already exists.',
  venue_in_use: (error) => formatUsage(error, 'venue'),
  duplicate_category: 'A category with this name already exists.',
  category_in_use: (error) => formatUsage(error, 'category'),
  too_many_categories: ({ details }) =>
    `A school can have ${details.maxCount} categories. Delete one to make room.`,
  file_too_large: 'This image is larger than 10 MB. Choose a smaller one.',
  too_many_pixels: 'This image has more than 50 megapixels. Choose a smaller one.',
  unreadable_image: 'We couldn’t open this image. Choose a JPEG, PNG or WebP file.',
  image_timeout: 'This image took too long to prepare. Choose a smaller one.',
  plan_image_missing: 'Another admin has removed the plan. Upload it again.',
} satisfies ErrorMessages;
