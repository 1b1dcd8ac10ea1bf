import { useState, type ReactElement } from 'react';

import { Text } from '@/components/text/Text';
import { countCodePoints } from '@/lib/codePoints';

import { Field, getFieldBoxClassName, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

const MULTILINE_MIN_HEIGHT = 120;

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Shows a counter of code points. Unlike `maxLength`, it never cuts pasted text. */
  characterLimit?: number;
}

function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactElement {
  const characterCount = countCodePoints(text);
  return (
    <Text variant="caption" tone={characterCount > limit ? 'danger' : 'tertiary'}>
      {characterCount}/{limit}
    </Text>
  );
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { value = '', multiline } = inputProps;
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      className={className}
      counter={characterLimit ? <CharacterCounter text={value} limit={characterLimit} /> : null}
    >
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        textAlignVertical={multiline ? 'top' : 'center'}
        className={`py-3 ${getFieldBoxClassName(Boolean(error), isFocused)}`}
        style={multiline && { minHeight: MULTILINE_MIN_HEIGHT }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
    </Field>
  );
}
