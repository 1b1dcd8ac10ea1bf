import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useEffect, useReducer, useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/buttons/IconButton';
import { OverlayHost } from '@/components/feedback/OverlayHost';
import { Text } from '@/components/text/Text';
import { DURATIONS_MS } from '@/theme/motion';
import { PAGE_MARGIN, RADII } from '@/theme/sizing';
import { useTheme } from '@/theme/ThemeProvider';

import { ModalLayer } from './ModalLayer';
import { SheetHandle } from './SheetHandle';

const ANIMATION_CONFIG = { duration: DURATIONS_MS.normal };
const styles = StyleSheet.create({ fill: { flex: 1 } });

export interface SheetProps {
  isOpen: boolean;
  /** Asks the owner to clear `isOpen`. The sheet stays open until it does. */
  onClose: () => void;
  /** Called once the sheet has left the screen. Android does not report this. */
  onDismiss?: () => void;
  title: string;
  subtitle?: string;
  /** Keeps `title` for screen readers only, where the content has its own heading. */
  isTitleHidden?: boolean;
  children: ReactNode;
}

/** A modal sheet as tall as its content, which scrolls once it fills the screen. */
export function Sheet({
  isOpen,
  onClose,
  onDismiss,
  title,
  subtitle,
  isTitleHidden = false,
  children,
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const [swipeCount, countSwipe] = useReducer((count: number) => count + 1, 0);

  // An owner can refuse to close, as with unsaved input, so a swiped-away sheet comes back.
  useEffect(() => {
    if (isOpen && swipeCount > 0) sheetRef.current?.expand();
  }, [isOpen, swipeCount]);

  // A new title means new content, such as a form's result, which is read from its top.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [title]);

  function handleSwipeClose(): void {
    onClose();
    countSwipe();
  }

  return (
    <ModalLayer isOpen={isOpen} label={title} onClose={onClose} onDismiss={onDismiss}>
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View className="flex-1">
            <Pressable aria-hidden tabIndex={-1} className="flex-1" onPress={() => onClose()} />
            <BottomSheet
              ref={sheetRef}
              enablePanDownToClose
              // Over-drag adds hidden padding, which focusing a field can scroll into view.
              enableOverDrag={false}
              overDragResistanceFactor={0}
              // The default merges the whole content into one screen-reader stop.
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              topInset={insets.top + PAGE_MARGIN}
              animationConfigs={ANIMATION_CONFIG}
              backgroundComponent={null}
              handleComponent={SheetHandle}
              style={{
                backgroundColor: colors.surface,
                borderTopLeftRadius: RADII.sheet,
                borderTopRightRadius: RADII.sheet,
              }}
              onClose={handleSwipeClose}
            >
              <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
                <View
                  className="gap-3 px-page"
                  style={{ paddingBottom: insets.bottom + PAGE_MARGIN }}
                >
                  <View className="flex-row items-start gap-2">
                    <View className="flex-1 gap-0.5 pt-2">
                      {!isTitleHidden && (
                        <Text role="heading" variant="sheetTitle">
                          {title}
                        </Text>
                      )}
                      {subtitle ? (
                        <Text variant="label" weight="regular" tone="secondary">
                          {subtitle}
                        </Text>
                      ) : null}
                    </View>
                    <IconButton
                      icon={XIcon}
                      label="Close"
                      tone="tertiary"
                      onPress={onClose}
                      className="-mr-2.5"
                    />
                  </View>
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
      <OverlayHost />
    </ModalLayer>
  );
}
