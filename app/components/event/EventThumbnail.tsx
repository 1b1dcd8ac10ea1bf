import type { ComponentProps, ReactElement } from 'react';

import type { EventSummary } from '@/api/events';
import { useImageUri } from '@/api/files';
import { useTheme } from '@/theme/ThemeProvider';

import { EventCover } from './EventCover';

type EventThumbnailProps = Omit<
  ComponentProps<typeof EventCover>,
  'eventId' | 'category' | 'photoSource'
> & {
  event: Pick<EventSummary, 'id' | 'category' | 'coverImageId'>;
};

/** The event's photo, or its generated cover, in any `EventCover` size. */
export function EventThumbnail({ event, ...coverProps }: EventThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const { id, category, coverImageId } = event;
  const photoUri = useImageUri(
    coverImageId
      ? { path: `/images/${coverImageId}`, cacheKey: `cover-${id}`, version: coverImageId }
      : null,
  );
  return (
    <EventCover
      {...coverProps}
      eventId={id}
      category={category ?? { color: colors.primary, icon: 'megaphone' }}
      photoSource={photoUri ? { uri: photoUri } : null}
    />
  );
}
