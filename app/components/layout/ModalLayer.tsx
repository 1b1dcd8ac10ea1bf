import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ThemeProvider, useTheme } from '@/theme/ThemeProvider';

interface ModalLayerProps {
  isOpen: boolean;
  label: string;
  isAnimated?: boolean;
  /** Called for Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  /** Called once the modal has left the screen. Android does not report this. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A scrim over the whole app. Unlike a portal, a Modal keeps contexts and confines focus. */
export function ModalLayer({
  isOpen,
  label,
  isAnimated = true,
  onClose,
  onDismiss,
  children,
}: ModalLayerProps): ReactElement {
  const { scheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isOpen}
      aria-label={label}
      animationType={isAnimated && !isMotionReduced ? 'fade' : 'none'}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      {/* A modal has its own view hierarchy, which inherits no colour variables. */}
      <ThemeProvider scheme={scheme}>
        <View className="flex-1 bg-scrim" onAccessibilityEscape={onClose}>
          {children}
        </View>
      </ThemeProvider>
    </Modal>
  );
}
