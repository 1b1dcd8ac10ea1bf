import type { SignedOutArea } from '../Area';

export type AuthParamList = {
  SignIn: undefined;
  SignInCode: undefined;
};

export const authArea: SignedOutArea<AuthParamList> = {
  paths: { SignIn: 'sign-in', SignInCode: 'sign-in/code' },
};
