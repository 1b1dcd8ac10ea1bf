import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { IconText } from '@/components/text/IconText';
import { Text } from '@/components/text/Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`, and is announced. */
  error?: string;
  className?: string;
}

interface FieldLayoutProps extends FieldProps {
  counter?: ReactNode;
  children: ReactNode;
}

export function getFieldBoxClassName(hasError: boolean, isFocused = false): string {
  const restingBorderClassName = isFocused ? 'border-primary-text' : 'border-outline';
  return `min-h-large rounded-control border bg-field px-3.5 ${hasError ? 'border-danger-text' : restingBorderClassName}`;
}

/** Puts a label above any control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  counter,
  children,
  className = '',
}: FieldLayoutProps): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View className={`gap-1.5 ${className}`}>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {counter}
      </View>
      {children}
      {error ? (
        <View accessible role="alert">
          <IconText icon={WarningCircleIcon} tone="danger">
            {error}
          </IconText>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="supporting" tone="tertiary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
