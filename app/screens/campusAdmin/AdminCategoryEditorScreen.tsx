import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useCategoriesQuery } from '@/api/categories';
import { CategoryForm } from '@/components/campusAdmin/CategoryForm';
import { PendingScreen } from '@/components/campusAdmin/PendingScreen';

export function AdminCategoryEditorScreen({
  route,
}: StaticScreenProps<{ categoryId?: string }>): ReactElement {
  const categoryId = route.params.categoryId;
  const query = useCategoriesQuery();
  const category = query.data?.find(({ id }) => id === categoryId);
  if (!query.data || (categoryId && !category))
    return <PendingScreen title="Category" query={query} />;
  return <CategoryForm category={category} categories={query.data} />;
}
