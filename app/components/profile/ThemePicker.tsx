import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SegmentedControl, type Segment } from '@/components/inputs/SegmentedControl';
import { Text } from '@/components/text/Text';
import { usePreferencesStore, type ThemePreference } from '@/stores/preferences';

const THEME_SEGMENTS: Segment<ThemePreference>[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ThemePicker(): ReactElement {
  const { themePreference, setThemePreference } = usePreferencesStore();
  return (
    <View className="gap-2">
      <Text role="heading" variant="eyebrow" tone="primary">
        Appearance
      </Text>
      <SegmentedControl
        segments={THEME_SEGMENTS}
        value={themePreference}
        onChange={setThemePreference}
      />
    </View>
  );
}
