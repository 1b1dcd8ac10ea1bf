import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps extends Partial<Pick<EmptyStateProps, 'icon' | 'title' | 'tone'>> {
  message: string;
  onRetry: () => void;
}

export function ErrorState({
  icon = WarningCircleIcon,
  title = 'Couldn’t load this',
  tone = 'danger',
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={title}
      message={message}
      action={{ label: 'Try again', icon: ArrowClockwiseIcon, onPress: onRetry }}
    />
  );
}
