import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { NO_OUTLINE } from '@/theme/elevation';
import { useTheme } from '@/theme/ThemeProvider';
import { useTextStyle } from '@/theme/useTextStyle';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** The platform's input with the theme's font and colours, and no box or visible label. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { lineHeight, ...textStyle } = useTextStyle('input', 'default');
  return (
    <NativeTextInput
      allowFontScaling={false}
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.primaryText}
      keyboardAppearance={scheme}
      // A line height pushes single-line text off centre on iOS.
      style={[NO_OUTLINE, textStyle, props.multiline && { lineHeight }, style]}
      {...props}
    />
  );
}
