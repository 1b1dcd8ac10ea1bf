import { buildCategory } from '@test/factories/events';
import { buildPage } from '@test/factories/pages';
import { fakeApi } from '@test/support/environment';
import { fillFields, pressButton } from '@test/support/userActions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AdminCategoriesScreen } from '@/screens/campusAdmin/AdminCategoriesScreen';
import { AdminCategoryEditorScreen } from '@/screens/campusAdmin/AdminCategoryEditorScreen';

import { renderAsAdmin } from './support';

const CATEGORY = buildCategory({ color: '#3F6AD8' });

function renderEditor(categoryId?: string) {
  return renderAsAdmin(<AdminCategoryEditorScreen route={{ params: { categoryId } }} />);
}

beforeEach(() => fakeApi.respond('get', '/categories', buildPage([CATEGORY])));

test('a row opens its editor', async () => {
  const { onNavigate } = await renderAsAdmin(<AdminCategoriesScreen />);

  await pressButton('Competition');

  expect(onNavigate).toHaveBeenCalledWith('AdminCategoryEditor', { categoryId: CATEGORY.id });
});

test('a new category starts with a colour that is not in use', async () => {
  await renderEditor();

  expect(await screen.findByRole('radio', { name: 'Violet' })).toBeChecked();
});

test('a changed icon is saved with the other values', async () => {
  fakeApi.respond('put', '/categories/{category_id}', CATEGORY);
  const { onGoBack } = await renderEditor(CATEGORY.id);

  fireEvent.press(await screen.findByRole('radio', { name: 'Puzzle' }));
  await pressButton('Save category');

  await waitFor(() => expect(onGoBack).toHaveBeenCalledTimes(1));
  expect(fakeApi.getRequests('put', '/categories/{category_id}')).toMatchObject([
    { body: { name: 'Competition', color: CATEGORY.color, icon: 'puzzle' } },
  ]);
});

test('the limit on categories is explained', async () => {
  fakeApi.fail('post', '/categories', {
    status: 409,
    error: 'too_many_categories',
    details: { maxCount: 50 },
  });
  await renderEditor();
  await fillFields({ Name: 'Concert' });

  await pressButton('Save category');

  expect(await screen.findByText(/A school can have 50 categories/)).toBeOnTheScreen();
});

test('the editor of a deleted category says so', async () => {
  await renderEditor('deleted-category');

  expect(await screen.findByText('This has been deleted')).toBeOnTheScreen();
});
