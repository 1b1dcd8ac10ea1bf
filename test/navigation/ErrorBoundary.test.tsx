import { screen, userEvent } from '@testing-library/react-native';

import { Text } from '@/components/text/Text';
import { ErrorBoundary } from '@/screens/startup/ErrorBoundary';
import { renderScreen } from '@test/support/renderScreen';

test('"Try again" mounts a screen that failed to render', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const getText = jest.fn<string, []>(() => {
    throw new Error('Forced render failure');
  });
  const Content = () => <Text>{getText()}</Text>;
  await renderScreen(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  getText.mockReturnValue('Recovered');

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
