import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState, type EmptyStateProps } from './EmptyState';

/** An EmptyState that is a screen's whole content, so it scrolls at large font scales. */
export function EmptyPage(props: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState {...props} />
    </ScrollView>
  );
}
