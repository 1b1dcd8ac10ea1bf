import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Icon } from '@/components/icons/Icon';
import { ELEVATION } from '@/theme/elevation';
import { useIsLargeText } from '@/theme/fontScale';

import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  /** The accessibility label, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Raises the field, for use over a map. */
  isFloating?: boolean;
}

export function SearchField({
  label,
  isFloating = false,
  className = '',
  ...inputProps
}: SearchFieldProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View
      className={`flex-row items-center rounded-control pl-3.5 ${isFloating ? 'min-h-12 bg-surface' : 'bg-field'} ${className}`}
      style={isFloating && ELEVATION.featured}
    >
      <Icon icon={MagnifyingGlassIcon} tone="tertiary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        // A placeholder cannot wrap.
        placeholder={isLargeText ? 'Search' : label}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        className="min-h-medium min-w-0 flex-1 px-2 py-2"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={XCircleIcon}
          label="Clear search"
          tone="tertiary"
          isFilled
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
