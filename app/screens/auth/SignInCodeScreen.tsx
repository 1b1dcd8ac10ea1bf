import { useNavigation } from '@react-navigation/native';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { useSignInCodeMutation } from '@/api/auth';
import { getErrorMessage, type ErrorMessages } from '@/api/errorMessages';
import { Button } from '@/components/buttons/Button';
import { FormTextField } from '@/components/inputs/FormTextField';
import { Card } from '@/components/layout/Card';
import { FormScreen } from '@/components/layout/FormScreen';
import { ListRow } from '@/components/layout/ListRow';
import { StackHeader } from '@/components/layout/StackHeader';
import { Text } from '@/components/text/Text';
import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@/lib/signInCode';

const ERROR_MESSAGES: ErrorMessages = {
  invalid_sign_in_code: 'That code didn’t work. Check it, or ask the school office for a new one.',
  rate_limited: 'Too many attempts. Wait a minute and try again.',
  offline: 'You’re offline. Connect to sign in.',
};

function validateSignInCode(text: string): true | string {
  const characterCount = normalizeSignInCode(text).length;
  if (characterCount === SIGN_IN_CODE_LENGTH) return true;
  return `A code has ${SIGN_IN_CODE_LENGTH} letters and numbers. You entered ${characterCount}.`;
}

export function SignInCodeScreen(): ReactElement {
  const navigation = useNavigation();
  const signIn = useSignInCodeMutation();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { signInCode: '' } });

  const submitCode = handleSubmit(({ signInCode }) =>
    signIn.mutate(normalizeSignInCode(signInCode), {
      onError: (error) =>
        setError('signInCode', { message: getErrorMessage(error, ERROR_MESSAGES) }),
    }),
  );

  return (
    <FormScreen
      header={<StackHeader title="Sign in with a code" onBack={navigation.goBack} />}
      footer={<Button label="Sign in" isLoading={signIn.isPending} onPress={submitCode} />}
    >
      <View className="gap-1">
        <Text role="heading" variant="title">
          Enter your code
        </Text>
        <Text tone="secondary">
          Parents and guests get a code from the school, so they need no school account.
        </Text>
      </View>
      <FormTextField
        control={control}
        name="signInCode"
        rules={{ validate: validateSignInCode }}
        label="Sign-in code"
        placeholder="XXXX-XXXX-XXXX"
        hint="Capital letters and dashes are optional."
        autoFocus
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitCode()}
      />
      <Card padding="none">
        <ListRow
          icon={KeyIcon}
          title="Need a code?"
          subtitle="Ask the school office. Each code signs in one phone and must be used within 14 days."
        />
      </Card>
    </FormScreen>
  );
}
