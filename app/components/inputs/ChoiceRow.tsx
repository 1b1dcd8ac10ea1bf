import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/components/layout/ListRow';
import { useDeviceServices } from '@/device';

export interface ChoiceRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'detail' | 'children' | 'isDisabled' | 'accessibilityLabel'
> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

type ChoiceRowLayoutProps = ChoiceRowProps &
  Pick<ListRowProps, 'role' | 'icon' | 'leading' | 'trailing'>;

/** The behaviour that checkbox, radio and switch rows share: the whole row is the control. */
export function ChoiceRow({ isChecked, onChange, ...props }: ChoiceRowLayoutProps): ReactElement {
  const { playHaptic } = useDeviceServices();

  function toggleRow(): void {
    playHaptic('selection');
    onChange(!isChecked);
  }

  return <ListRow {...props} aria-checked={isChecked} hasChevron={false} onPress={toggleRow} />;
}
