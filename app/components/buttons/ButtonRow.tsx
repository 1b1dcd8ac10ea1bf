import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface ButtonRowProps {
  children: ReactNode;
  className?: string;
}

/** Puts two buttons on a line, and stacks those whose labels do not fit. */
export function ButtonRow({ children, className = '' }: ButtonRowProps): ReactElement {
  return (
    <View className={`flex-row flex-wrap gap-2 ${className}`}>
      {Children.map(
        children,
        (child) => child && <View className="min-w-[45%] max-w-full grow">{child}</View>,
      )}
    </View>
  );
}
