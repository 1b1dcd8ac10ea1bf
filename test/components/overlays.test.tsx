import { act, fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { TOAST_DURATION_MS } from '@/components/feedback/OverlayHost';
import { useConfirm } from '@/components/feedback/useConfirm';
import { useToast } from '@/components/feedback/useToast';
import { ActionSheet } from '@/components/layout/ActionSheet';
import { Sheet } from '@/components/layout/Sheet';
import { endSession } from '@/stores/auth';
import { renderScreen } from '@test/support/renderScreen';

function pressButton(name: string) {
  return fireEventAsync.press(screen.getByRole('button', { name }));
}

function DeleteButton({ onAnswer }: { onAnswer: (isConfirmed: boolean) => void }) {
  const confirm = useConfirm();
  const options = { title: 'Delete it?', confirmLabel: 'Delete draft', cancelLabel: 'Keep draft' };
  return <Button label="Delete" onPress={() => confirm(options).then(onAnswer)} />;
}

function SaveButton() {
  const showToast = useToast();
  return <Button label="Save" onPress={() => showToast('Saved')} />;
}

function DraftActions({ onDelete }: { onDelete: () => void }) {
  const [isOpen, setIsOpen] = useState(true);
  const actions = [{ label: 'Delete', icon: TrashIcon, onPress: onDelete }];
  return (
    <ActionSheet title="Draft" isOpen={isOpen} onClose={() => setIsOpen(false)} actions={actions} />
  );
}

test.each([
  ['Delete draft', true],
  ['Keep draft', false],
])('"%s" resolves the confirmation to %s', async (label, expected) => {
  const onAnswer = jest.fn();
  await renderScreen(<DeleteButton onAnswer={onAnswer} />);
  await pressButton('Delete');
  await pressButton(label);
  expect(onAnswer.mock.calls).toEqual([[expected]]);
});

test('the back button cancels a confirmation', async () => {
  const onAnswer = jest.fn();
  await renderScreen(<DeleteButton onAnswer={onAnswer} />);
  await pressButton('Delete');
  await fireEventAsync(screen.getByLabelText('Delete it?'), 'requestClose');
  expect(onAnswer).toHaveBeenCalledWith(false);
});

test('the end of the session cancels a confirmation', async () => {
  const onAnswer = jest.fn();
  await renderScreen(<DeleteButton onAnswer={onAnswer} />);
  await pressButton('Delete');

  await act(() => endSession());

  expect(onAnswer).toHaveBeenCalledWith(false);
});

test('a confirmation is presented from the open sheet', async () => {
  await renderScreen(
    <Sheet title="Draft" isOpen onClose={jest.fn()}>
      <DeleteButton onAnswer={jest.fn()} />
    </Sheet>,
  );
  await pressButton('Delete');
  expect(within(screen.getByLabelText('Draft')).getByText('Delete it?')).toBeOnTheScreen();
});

test('the back button closes a sheet', async () => {
  await renderScreen(<DraftActions onDelete={jest.fn()} />);
  fireEvent(screen.getByLabelText('Draft'), 'requestClose');
  expect(screen.queryByText('Draft')).toBeNull();
});

test('an action sheet runs the chosen action once', async () => {
  const onDelete = jest.fn();
  await renderScreen(<DraftActions onDelete={onDelete} />);
  await pressButton('Delete');
  expect(onDelete).toHaveBeenCalledTimes(1);
});

test('a toast is announced', async () => {
  await renderScreen(<SaveButton />);
  await pressButton('Save');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Saved');
});

test('a toast disappears after its duration', async () => {
  await renderScreen(<SaveButton />);
  jest.useFakeTimers();
  await pressButton('Save');
  const toast = screen.getByText('Saved');
  act(() => jest.advanceTimersByTime(TOAST_DURATION_MS));
  expect(toast).not.toBeOnTheScreen();
});
