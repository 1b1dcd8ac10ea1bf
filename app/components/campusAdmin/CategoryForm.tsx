import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  useDeleteCategoryMutation,
  useSaveCategoryMutation,
  type Category,
} from '@/api/categories';
import { EventCover } from '@/components/event/EventCover';
import { useToast } from '@/components/feedback/useToast';
import { FormTextField } from '@/components/inputs/FormTextField';
import { Text } from '@/components/text/Text';
import { CATEGORY_COLORS } from '@/theme/categoryColors';

import { CategoryColorPicker, CategoryIconPicker } from './CategoryPickers';
import { EditorScreen } from './EditorScreen';
import { createTextRules } from './fieldRules';

const NAME_RULES = createTextRules(40, 'Enter a name.');

type CategoryFormValues = Omit<Category, 'id'>;

interface CategoryFormProps {
  category: Category | undefined;
  categories: readonly Category[];
}

function getFormValues({ category, categories }: CategoryFormProps): CategoryFormValues {
  if (category) return { name: category.name, color: category.color, icon: category.icon };
  const unusedColor = CATEGORY_COLORS.find(
    ({ value }) => !categories.some(({ color }) => color === value),
  );
  return { name: '', color: (unusedColor ?? CATEGORY_COLORS[0]).value, icon: 'megaphone' };
}

export function CategoryForm(props: CategoryFormProps): ReactElement {
  const { category } = props;
  const showToast = useToast();
  const saveMutation = useSaveCategoryMutation(category?.id);
  const deleteMutation = useDeleteCategoryMutation();
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: getFormValues(props),
  });
  const [name, color, icon] = useWatch({ control, name: ['name', 'color', 'icon'] });

  function saveCategory(values: CategoryFormValues): void {
    saveMutation.mutate(values, { onSuccess: () => showToast('Category saved') });
  }

  return (
    <EditorScreen
      noun="category"
      existing={category}
      hasChanges={formState.isDirty}
      saveMutation={saveMutation}
      deleteMutation={deleteMutation}
      onSave={handleSubmit(saveCategory)}
    >
      <EventCover
        eventId={category?.id ?? ''}
        category={{ color, icon }}
        size="banner"
        className="rounded-card"
      >
        <Text variant="eyebrow" tone="onFill">
          Cover preview
        </Text>
        <Text variant="sheetTitle" tone="onFill">
          {name.trim() || 'Your category'}
        </Text>
      </EventCover>
      <FormTextField control={control} name="name" label="Name" rules={NAME_RULES} />
      <CategoryColorPicker
        value={color}
        onChange={(value) => setValue('color', value, { shouldDirty: true })}
      />
      <CategoryIconPicker
        value={icon}
        onChange={(value) => setValue('icon', value, { shouldDirty: true })}
      />
    </EditorScreen>
  );
}
