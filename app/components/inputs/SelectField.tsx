import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon, type IconComponent } from '@/components/icons/Icon';
import { Text } from '@/components/text/Text';

import { Field, getFieldBoxClassName, type FieldProps } from './Field';

export interface SelectFieldProps extends FieldProps {
  /** The chosen option as the user reads it. */
  valueText: string | null | undefined;
  placeholder: string;
  /** Opens the picker, usually a Sheet. */
  onPress: () => void;
  leading?: ReactNode;
  trailingIcon?: IconComponent;
  isDisabled?: boolean;
}

export function SelectField({
  valueText,
  placeholder,
  onPress,
  leading,
  trailingIcon = CaretDownIcon,
  isDisabled = false,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const displayedText = valueText || placeholder;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${displayedText}`}
        disabled={isDisabled}
        onPress={openPicker}
      >
        <View
          className={`flex-row items-center gap-2.5 py-2.5 ${getFieldBoxClassName(Boolean(fieldProps.error))} ${isDisabled ? 'opacity-50' : ''}`}
        >
          {leading}
          <Text variant="input" tone={valueText ? 'default' : 'tertiary'} className="flex-1">
            {displayedText}
          </Text>
          <Icon icon={trailingIcon} tone="tertiary" />
        </View>
      </Touchable>
    </Field>
  );
}
