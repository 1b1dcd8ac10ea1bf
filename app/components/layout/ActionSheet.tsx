import { useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { IconComponent } from '@/components/icons/Icon';

import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconComponent;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
  actions: readonly SheetAction[];
}

/** Closes, then runs the chosen action. Keep it mounted and toggle `isOpen`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const pendingAction = useRef<SheetAction | null>(null);

  function runPendingAction(): void {
    const action = pendingAction.current;
    pendingAction.current = null;
    action?.onPress();
  }

  function selectAction(action: SheetAction): void {
    pendingAction.current = action;
    sheetProps.onClose();
    // iOS cannot present another modal, a picker or the share sheet until this one has gone.
    if (Platform.OS !== 'ios') runPendingAction();
  }

  return (
    <Sheet {...sheetProps} onDismiss={runPendingAction}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            isDisabled={action.isDisabled}
            hasChevron={false}
            onPress={() => selectAction(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
