import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { BottomBar } from '@/components/layout/BottomBar';
import { IconText } from '@/components/text/IconText';

import { READ_ONLY_MESSAGES, type ReadOnlyReason } from './chatLabels';

interface ReadOnlyComposerProps {
  reason: ReadOnlyReason;
  onOpenEvent: () => void;
}

export function ReadOnlyComposer({ reason, onOpenEvent }: ReadOnlyComposerProps): ReactElement {
  useAnnouncement(READ_ONLY_MESSAGES[reason]);
  return (
    <BottomBar>
      <View className="min-h-medium justify-center rounded-card bg-field px-4 py-3">
        <IconText icon={LockSimpleIcon} variant="supporting" tone="secondary">
          {READ_ONLY_MESSAGES[reason]}
        </IconText>
      </View>
      {reason === 'not_registered' && (
        <Button label="View event" variant="tinted" size="medium" onPress={onOpenEvent} />
      )}
    </BottomBar>
  );
}
