import { fireEvent, screen } from '@testing-library/react-native';

import { EventEditorScreen } from '@/screens/organize/EventEditorScreen';
import { NOW } from '@test/factories/events';
import { buildStaffUser } from '@test/factories/users';
import { PREVIOUS_SCREEN_TEXT, renderPushedScreen } from '@test/support/systemBack';

async function renderEditor(title = '') {
  const pressSystemBack = await renderPushedScreen(<EventEditorScreen route={{}} />, {
    user: buildStaffUser(),
  });
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
  return pressSystemBack;
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test('back leaves an editor without changes', async () => {
  const pressSystemBack = await renderEditor();

  await pressSystemBack();

  expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

test('back returns to the previous step', async () => {
  const pressSystemBack = await renderEditor('Lantern Night');
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));

  await pressSystemBack();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lantern Night');
});

test('back on the first step asks about unsaved changes', async () => {
  const pressSystemBack = await renderEditor('Lantern Night');

  await pressSystemBack();

  expect(screen.getByRole('heading', { name: 'You have unsaved changes' })).toBeOnTheScreen();
});

test('“Finish later” leaves an editor with unsaved changes', async () => {
  const pressSystemBack = await renderEditor('Lantern Night');
  await pressSystemBack();

  fireEvent.press(screen.getByRole('button', { name: /^Finish later/ }));

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});
