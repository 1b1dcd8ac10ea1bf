import type { ReactElement } from 'react';

import { useCategoriesQuery } from '@/api/categories';
import { EventThumbnail } from '@/components/event/EventThumbnail';
import { Text } from '@/components/text/Text';
import type { EventForm } from '@/lib/organize/eventForm';

interface CoverPreviewProps {
  eventId: string;
  form: EventForm;
  /** Draws the category and the title on the cover. */
  hasTitle?: boolean;
}

export function CoverPreview({ eventId, form, hasTitle = false }: CoverPreviewProps): ReactElement {
  const category = useCategoriesQuery().data?.find(({ id }) => id === form.categoryId) ?? null;
  return (
    <EventThumbnail
      event={{ id: eventId, category, coverImageId: form.coverImageId }}
      size="banner"
      minHeight={hasTitle ? 128 : 168}
      className="rounded-card"
    >
      {hasTitle && (
        <>
          {category && (
            <Text variant="eyebrow" tone="onFill">
              {category.name}
            </Text>
          )}
          <Text variant="sheetTitle" tone="onFill">
            {form.title}
          </Text>
        </>
      )}
    </EventThumbnail>
  );
}
