import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the last control that matches, which is in the top sheet or dialog when one is open. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).reduce((_previous, next) => next);
  await act(async () => fireEvent.press(control));
}
