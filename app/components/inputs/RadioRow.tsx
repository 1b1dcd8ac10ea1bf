import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { RadioButtonIcon } from 'phosphor-react-native/src/icons/RadioButton';
import type { ReactElement } from 'react';

import { Icon } from '@/components/icons/Icon';

import { ChoiceRow, type ChoiceRowProps } from './ChoiceRow';

interface RadioRowProps extends Omit<ChoiceRowProps, 'onChange'> {
  onSelect: () => void;
}

export function RadioRow({ onSelect, ...props }: RadioRowProps): ReactElement {
  const radioButton = props.isChecked ? (
    <Icon icon={RadioButtonIcon} size="large" weight="fill" tone="primary" />
  ) : (
    <Icon icon={CircleIcon} size="large" tone="tertiary" />
  );
  return <ChoiceRow {...props} role="radio" leading={radioButton} onChange={() => onSelect()} />;
}
