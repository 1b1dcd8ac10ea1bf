import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_HEIGHTS, PAGE_MARGIN, RADII, SPACING_UNIT } from '@/theme/sizing';
import { useTheme } from '@/theme/ThemeProvider';
import { useTextStyle } from '@/theme/useTextStyle';

interface DialogButtonProps {
  label: string;
  isPrimary?: boolean;
  onPress: () => void;
}

function DialogButton({ label, isPrimary, onPress }: DialogButtonProps): ReactElement {
  const { colors } = useTheme();
  const textStyle = useTextStyle('cardTitle', isPrimary ? 'onFill' : 'default');
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="active:opacity-70"
      style={[styles.button, { backgroundColor: isPrimary ? colors.primary : colors.field }]}
    >
      <Text allowFontScaling={false} style={textStyle}>
        {label}
      </Text>
    </Pressable>
  );
}

interface PickerDialogProps {
  title: string;
  children: ReactNode;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Frames a picker that has no dialog of its own. */
export function PickerDialog({
  title,
  children,
  onConfirm,
  onCancel,
}: PickerDialogProps): ReactElement {
  const { colors } = useTheme();
  const titleStyle = useTextStyle('sheetTitle', 'default');
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, PAGE_MARGIN);
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onCancel}>
      <View style={[styles.backdrop, { backgroundColor: colors.scrim }]}>
        <View
          style={styles.backdrop}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onCancel}
        />
        <View style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom }]}>
          <Text role="heading" allowFontScaling={false} style={[titleStyle, styles.title]}>
            {title}
          </Text>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <DialogButton label="Cancel" onPress={onCancel} />
            <DialogButton label="Done" isPrimary onPress={onConfirm} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const GAP = 3 * SPACING_UNIT;

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  sheet: {
    maxHeight: '90%',
    gap: GAP,
    paddingTop: PAGE_MARGIN,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  title: { paddingHorizontal: PAGE_MARGIN },
  content: { alignItems: 'center' },
  actions: { flexDirection: 'row', gap: GAP, paddingHorizontal: PAGE_MARGIN },
  button: {
    flex: 1,
    minHeight: CONTROL_HEIGHTS.large,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
