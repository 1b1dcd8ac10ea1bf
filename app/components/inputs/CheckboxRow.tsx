import { CheckSquareIcon } from 'phosphor-react-native/src/icons/CheckSquare';
import { SquareIcon } from 'phosphor-react-native/src/icons/Square';
import type { ReactElement } from 'react';

import { Icon } from '@/components/icons/Icon';

import { ChoiceRow, type ChoiceRowProps } from './ChoiceRow';

interface CheckboxRowProps extends ChoiceRowProps {
  hasError?: boolean;
}

export function CheckboxRow({ hasError = false, ...props }: CheckboxRowProps): ReactElement {
  const validTone = props.isChecked ? 'primary' : 'tertiary';
  const checkbox = (
    <Icon
      icon={props.isChecked ? CheckSquareIcon : SquareIcon}
      size="large"
      weight={props.isChecked ? 'fill' : 'regular'}
      tone={hasError ? 'danger' : validTone}
    />
  );
  return <ChoiceRow {...props} role="checkbox" leading={checkbox} />;
}
