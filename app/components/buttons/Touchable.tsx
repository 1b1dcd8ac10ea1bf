import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'style'> {
  children?: ReactNode;
  /** Excludes Pressable's style function, which NativeWind drops on a phone. */
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a minimum touch target and a pressed state. */
export function Touchable({
  role = 'button',
  className = '',
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      className={`min-h-medium min-w-11 active:opacity-60 ${className}`}
      {...props}
    />
  );
}
