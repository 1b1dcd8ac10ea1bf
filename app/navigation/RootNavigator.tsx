import { Fragment, type ReactElement } from 'react';

import { CurrentUserContext, useCurrentUserQuery } from '@/api/currentUser';
import { AccountLoadingScreen } from '@/screens/startup/AccountLoadingScreen';
import { useAuthStore } from '@/stores/auth';

import { SIGNED_IN_AREAS } from './areas';
import { authArea } from './areas/auth';
import { SIGNED_IN_LINKING, SIGNED_OUT_LINKING } from './linking';
import { Stack } from './Stack';
import { StackContainer } from './StackContainer';
import { TabNavigator } from './TabNavigator';

function SignedInNavigator(): ReactElement {
  const { data: user, error, refetch } = useCurrentUserQuery();
  if (!user) return <AccountLoadingScreen error={error} onRetry={() => void refetch()} />;

  const screens = (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {SIGNED_IN_AREAS.map((area, index) => (
        <Fragment key={index}>{area.renderScreens?.(user)}</Fragment>
      ))}
    </>
  );
  return (
    <CurrentUserContext value={user}>
      <StackContainer linking={SIGNED_IN_LINKING} screens={screens}>
        {SIGNED_IN_AREAS.map(
          ({ BackgroundWork }, index) => BackgroundWork && <BackgroundWork key={index} />,
        )}
      </StackContainer>
    </CurrentUserContext>
  );
}

export function RootNavigator(): ReactElement {
  const userId = useAuthStore((state) => state.session?.userId);
  if (userId) return <SignedInNavigator key={userId} />;
  return <StackContainer linking={SIGNED_OUT_LINKING} screens={authArea.renderScreens?.()} />;
}
