import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Spinner } from '@/components/feedback/Spinner';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { endSession } from '@/stores/auth';

import { StartupScreen } from './StartupScreen';

interface AccountLoadingScreenProps {
  error: Error | null;
  onRetry: () => void;
}

/** Shown when the phone has a token but no cached user, as after a change of cache version. */
export function AccountLoadingScreen({ error, onRetry }: AccountLoadingScreenProps): ReactElement {
  const message = error && getErrorMessage(error);
  useAnnouncement(message);
  return (
    <StartupScreen>
      {message ? (
        <EmptyState
          icon={UserCircleIcon}
          tone="warning"
          title="Couldn’t load your account"
          message={message}
          action={{ label: 'Try again', icon: ArrowClockwiseIcon, onPress: onRetry }}
          secondaryAction={{ label: 'Sign out', onPress: () => void endSession() }}
        />
      ) : (
        <Spinner label="Loading your account" />
      )}
    </StartupScreen>
  );
}
