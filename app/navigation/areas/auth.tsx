import { SignInCodeScreen } from '@/screens/auth/SignInCodeScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';

import type { SignedOutArea } from '../Area';
import { Stack } from '../Stack';

export type AuthParamList = {
  SignIn: undefined;
  SignInCode: undefined;
};

export const authArea: SignedOutArea<AuthParamList> = {
  renderScreens: () => (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </>
  ),
  paths: { SignIn: 'sign-in', SignInCode: 'sign-in/code' },
};
