import { useNavigation } from '@react-navigation/native';
import { FlashlightIcon } from 'phosphor-react-native/src/icons/Flashlight';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { StackHeader } from '@/components/layout/StackHeader';

interface ScannerHeaderProps {
  eventId: string;
  isTorchOn: boolean;
  onToggleTorch: () => void;
}

export function ScannerHeader({
  eventId,
  isTorchOn,
  onToggleTorch,
}: ScannerHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <StackHeader
      title="Check-in"
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            icon={UsersIcon}
            label="Attendees"
            onPress={() => navigation.navigate('Attendees', { eventId }, { pop: true })}
          />
          <IconButton
            icon={FlashlightIcon}
            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            variant={isTorchOn ? 'primary' : 'plain'}
            isFilled={isTorchOn}
            onPress={onToggleTorch}
          />
        </>
      }
    />
  );
}
