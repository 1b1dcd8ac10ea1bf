import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, value));
  }
}
