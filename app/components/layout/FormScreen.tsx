import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from './BottomBar';
import { Screen } from './Screen';

/** Leaves room for the focused field's error message, in points. */
const FIELD_CLEARANCE = 48;

interface FormScreenProps {
  header: ReactNode;
  /** Stays above the keyboard. */
  footer: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function FormScreen({ header, footer, scrollRef, children }: FormScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        bottomOffset={footerHeight - bottom + FIELD_CLEARANCE}
      >
        <View className="gap-4 px-page pb-6 pt-3">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <BottomBar>{footer}</BottomBar>
      </KeyboardStickyView>
    </Screen>
  );
}
