import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCategoriesQuery } from '@/api/categories';
import { getErrorMessage } from '@/api/errorMessages';
import { Notice } from '@/components/feedback/Notice';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { Chip } from '@/components/inputs/Chip';
import { Field } from '@/components/inputs/Field';

import type { StepProps } from './StepProps';

export function CategoryField({ form, errors, onChange }: StepProps): ReactElement {
  const query = useCategoriesQuery();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="h-20 w-full" />
    </Skeleton>
  );
  return (
    <Field
      label="Category"
      error={errors.categoryId}
      hint={query.data?.length === 0 ? 'Ask a school admin to add a category.' : undefined}
    >
      {query.isPending && skeleton}
      {query.isLoadingError && (
        <Notice
          tone="warning"
          message={getErrorMessage(query.error)}
          action={{ label: 'Try again', onPress: () => void query.refetch() }}
        />
      )}
      <View role="radiogroup" aria-label="Category" className="flex-row flex-wrap gap-x-2">
        {query.data?.map(({ id, name, color }) => (
          <Chip
            key={id}
            label={name}
            dotColor={color}
            isSelected={id === form.categoryId}
            onPress={() => onChange({ categoryId: id })}
          />
        ))}
      </View>
    </Field>
  );
}
