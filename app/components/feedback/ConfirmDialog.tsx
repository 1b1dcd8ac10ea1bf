import { useState, type ReactElement } from 'react';
import { Platform, ScrollView, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { ModalLayer } from '@/components/layout/ModalLayer';
import { Text } from '@/components/text/Text';
import { ELEVATION, NO_OUTLINE } from '@/theme/elevation';

export interface ConfirmOptions {
  title: string;
  message?: string;
  /** Names the outcome, as in "Cancel registration". */
  confirmLabel: string;
  /** Names the outcome, as in "Keep my seat". */
  cancelLabel: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const [pendingAnswer, setPendingAnswer] = useState<boolean | null>(null);
  // The answer can close a sheet below, and iOS dismisses only one of two modals that close together.
  const submitAnswer = Platform.OS === 'ios' ? setPendingAnswer : onAnswer;
  const cancelDialog = (): void => submitAnswer(false);

  function reportPendingAnswer(): void {
    if (pendingAnswer === null) return;
    setPendingAnswer(null);
    onAnswer(pendingAnswer);
  }

  return (
    <ModalLayer
      isOpen={pendingAnswer === null}
      onDismiss={reportPendingAnswer}
      isAnimated={false}
      label={title}
      onClose={cancelDialog}
    >
      <View
        className="m-auto max-h-[85%] w-[88%] max-w-96 rounded-sheet bg-surface"
        // Takes the initial focus, so that a stray Enter key confirms nothing.
        tabIndex={-1}
        style={[ELEVATION.floating, NO_OUTLINE]}
      >
        <ScrollView contentContainerClassName="gap-2 p-page" alwaysBounceVertical={false}>
          <Text role="heading" variant="sheetTitle">
            {title}
          </Text>
          {message ? <Text tone="secondary">{message}</Text> : null}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => submitAnswer(true)}
            className="mt-3"
          />
          <Button label={cancelLabel} variant="secondary" onPress={cancelDialog} />
        </ScrollView>
      </View>
    </ModalLayer>
  );
}
