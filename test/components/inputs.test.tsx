import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/buttons/Button';
import { DateField } from '@/components/inputs/DateField';
import { FormTextField } from '@/components/inputs/FormTextField';
import { SearchField } from '@/components/inputs/SearchField';
import { SegmentedControl } from '@/components/inputs/SegmentedControl';
import { SwitchRow } from '@/components/inputs/SwitchRow';
import { TextField } from '@/components/inputs/TextField';
import { TimeField } from '@/components/inputs/TimeField';
import { renderScreen } from '@test/support/renderScreen';

function TitleForm({ onSubmit }: { onSubmit: (title: string) => void }) {
  const { control, handleSubmit } = useForm({ defaultValues: { title: '' } });
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        rules={{ required: 'Add one.' }}
      />
      <Button label="Save" onPress={handleSubmit(({ title }) => onSubmit(title))} />
    </>
  );
}

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  await renderScreen(<Button label="Save" isLoading onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});

test('a form field shows its validation error', async () => {
  await renderScreen(<TitleForm onSubmit={jest.fn()} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByRole('alert')).toHaveTextContent('Add one.');
});

test('a form field submits the typed text', async () => {
  const onSubmit = jest.fn();
  await renderScreen(<TitleForm onSubmit={onSubmit} />);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Chess Club');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
  expect(onSubmit).toHaveBeenCalledWith('Chess Club');
});

test('the character counter counts an emoji once', async () => {
  await renderScreen(<TextField label="Title" value="Go 🎉" characterLimit={120} />);
  expect(screen.getByText('4/120')).toBeOnTheScreen();
});

test('the clear button empties a search', async () => {
  const onChangeText = jest.fn();
  await renderScreen(<SearchField label="Search" value="hall" onChangeText={onChangeText} />);
  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));
  expect(onChangeText).toHaveBeenCalledWith('');
});

test('pressing a segment reports its value', async () => {
  const onChange = jest.fn();
  const segments = [
    { value: 'upcoming', label: 'Upcoming' },
    { value: 'past', label: 'Past', count: 0 },
  ];
  await renderScreen(<SegmentedControl segments={segments} value="upcoming" onChange={onChange} />);
  fireEvent.press(screen.getByRole('tab', { name: 'Past · 0', selected: false }));
  expect(onChange).toHaveBeenCalledWith('past');
});

test('pressing a switch row reports the opposite state', async () => {
  const onChange = jest.fn();
  await renderScreen(<SwitchRow title="Reminders" isChecked onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch', { name: 'Reminders', checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

test('a date field shows the year of a date in another year', async () => {
  await renderScreen(<DateField label="Date" value="2001-03-15" onChange={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Date, 15 Mar 2001' })).toBeOnTheScreen();
});

test('a time field reports the time confirmed in the picker', async () => {
  const onChange = jest.fn();
  await renderScreen(<TimeField label="Starts" value="09:00" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Starts, 09:00' }));
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', '15:30');
  expect(onChange).toHaveBeenCalledWith('15:30');
});
