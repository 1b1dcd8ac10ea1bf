import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { StepProgress } from '@/components/feedback/StepProgress';
import { StackHeader } from '@/components/layout/StackHeader';
import { STEP_NAMES, type StepName } from '@/lib/organize/steps';

interface EditorHeaderProps {
  title: string;
  stepName: StepName;
  onBack: () => void;
  onClose: () => void;
}

export function EditorHeader({
  title,
  stepName,
  onBack,
  onClose,
}: EditorHeaderProps): ReactElement {
  return (
    <View className="pb-2">
      <StackHeader
        title={title}
        onBack={onBack}
        actions={<IconButton icon={XIcon} label="Close the editor" onPress={onClose} />}
      />
      <StepProgress
        className="mx-page"
        stepIndex={STEP_NAMES.indexOf(stepName)}
        stepCount={STEP_NAMES.length}
      />
    </View>
  );
}
