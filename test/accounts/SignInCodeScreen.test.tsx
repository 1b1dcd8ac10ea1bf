import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SignInCodeScreen } from '@/screens/auth/SignInCodeScreen';
import { getAccessToken } from '@/stores/auth';
import { buildUser } from '@test/factories/users';
import { fakeApi } from '@test/support/environment';
import { renderScreen } from '@test/support/renderScreen';

const SIGN_IN_CODE = '7kq2-m9xd-40tb';

function acceptCode() {
  fakeApi.respond('post', '/auth/sign-in-code', {
    access_token: 'parent-token',
    token_type: 'Bearer',
    expires_in: 60,
  });
  fakeApi.respond('get', '/me', buildUser({ role: 'parent' }));
}

async function submitCode(text: string) {
  await renderScreen(<SignInCodeScreen />, { user: null });
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('a valid code starts a session', async () => {
  acceptCode();

  await submitCode(SIGN_IN_CODE);

  await waitFor(() => expect(getAccessToken()).toBe('parent-token'));
});

test('an incomplete code is not sent', async () => {
  await submitCode('7KQ2-M9');

  expect(await screen.findByText(/You entered 6/)).toBeOnTheScreen();
  expect(fakeApi.requests).toEqual([]);
});

test('a refused code stays in the field with the reason', async () => {
  fakeApi.fail('post', '/auth/sign-in-code', { status: 403, error: 'invalid_sign_in_code' });

  await submitCode(SIGN_IN_CODE);

  expect(await screen.findByText(/That code didn’t work/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue(SIGN_IN_CODE);
});

test('a retry after a lost response repeats the idempotency key', async () => {
  fakeApi.disconnect('post', '/auth/sign-in-code');
  await submitCode(SIGN_IN_CODE);
  await screen.findByText(/We can’t reach Belltower/);
  acceptCode();

  fireEvent.press(await screen.findByRole('button', { name: 'Sign in', busy: false }));

  await waitFor(() => expect(getAccessToken()).toBe('parent-token'));
  const [first, second] = fakeApi.getRequests('post', '/auth/sign-in-code');
  expect(first?.body).toEqual({ signInCode: '7KQ2M9XD40TB', idempotencyKey: expect.any(String) });
  expect(second?.body).toEqual(first?.body);
});
