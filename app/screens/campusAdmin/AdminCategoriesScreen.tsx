import { useNavigation } from '@react-navigation/native';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import type { ReactElement } from 'react';

import { useCategoriesQuery, type Category } from '@/api/categories';
import { Button } from '@/components/buttons/Button';
import { EventCover } from '@/components/event/EventCover';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { QueryState } from '@/components/feedback/QueryState';
import { RefreshFailureNotice } from '@/components/feedback/RefreshFailureNotice';
import { BottomBar } from '@/components/layout/BottomBar';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StackHeader } from '@/components/layout/StackHeader';
import { useRefetchOnFocus } from '@/components/navigation/useRefetchOnFocus';

function CategoryList({ categories }: { categories: readonly Category[] }): ReactElement {
  const navigation = useNavigation();
  if (categories.length === 0) {
    return (
      <EmptyState
        icon={TagIcon}
        title="No categories yet"
        message="Every event needs one, such as Assembly or Workshop."
      />
    );
  }
  return (
    <ListGroup footnote="People filter events by category. Its colour and icon make the cover of an event that has no photo.">
      {categories.map((category) => (
        <ListRow
          key={category.id}
          title={category.name}
          leading={<EventCover eventId={category.id} category={category} size="small" />}
          onPress={() => navigation.navigate('AdminCategoryEditor', { categoryId: category.id })}
        />
      ))}
    </ListGroup>
  );
}

export function AdminCategoriesScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useCategoriesQuery();
  useRefetchOnFocus(query.refetch);
  return (
    <Screen>
      <StackHeader title="Categories" onBack={navigation.goBack} />
      <QueryState
        query={query}
        skeleton={<ListSkeleton variant="rows" />}
        errorTitle="Couldn’t load the categories"
      >
        {(categories) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <RefreshFailureNotice query={query} />
              <CategoryList categories={categories} />
            </ScrollContent>
            <BottomBar>
              <Button
                label="Add category"
                icon={PlusIcon}
                onPress={() => navigation.navigate('AdminCategoryEditor', {})}
              />
            </BottomBar>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
