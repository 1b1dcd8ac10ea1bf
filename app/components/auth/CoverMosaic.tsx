import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventCover } from '@/components/event/EventCover';
import { CATEGORY_ICONS } from '@/components/icons/categoryIcons';
import { CATEGORY_COLORS } from '@/theme/categoryColors';
import { useTheme } from '@/theme/ThemeProvider';

const COLUMN_COUNT = 7;
const ROW_COUNT = 7;
// Only the first colours are vivid. The steps keep equal colours and icons apart.
const COLOR_COUNT = 6;
const COLOR_STEP_PER_COLUMN = 2;
const ICON_STEP_PER_COLUMN = 5;

function createIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

function getCategory(columnIndex: number, rowIndex: number): { color: string; icon: string } {
  const colorIndex = (columnIndex * COLOR_STEP_PER_COLUMN + rowIndex) % COLOR_COUNT;
  const iconIndex = (columnIndex * ICON_STEP_PER_COLUMN + rowIndex) % CATEGORY_ICONS.length;
  return {
    color: (CATEGORY_COLORS[colorIndex] ?? CATEGORY_COLORS[0]).value,
    icon: (CATEGORY_ICONS[iconIndex] ?? CATEGORY_ICONS[0]).name,
  };
}

/** A tilted grid of event covers that fills its parent and fades into the page. */
export function CoverMosaic({ topInset }: { topInset: number }): ReactElement {
  const { background } = useTheme().colors;
  const transparentBackground = `${background}00`;
  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center overflow-hidden">
      <View className="flex-row gap-3" style={styles.grid}>
        {createIndexes(COLUMN_COUNT).map((columnIndex) => (
          <View key={columnIndex} className={`gap-3 ${columnIndex % 2 === 0 ? '' : 'pt-11'}`}>
            {createIndexes(ROW_COUNT).map((rowIndex) => (
              <EventCover
                key={rowIndex}
                eventId={`${columnIndex * ROW_COUNT + rowIndex}`}
                category={getCategory(columnIndex, rowIndex)}
              />
            ))}
          </View>
        ))}
      </View>
      {/* Keeps the status bar readable. */}
      <LinearGradient
        colors={[background, transparentBackground]}
        locations={[0.3, 1]}
        style={[styles.topFade, { height: 2 * topInset }]}
      />
      <LinearGradient
        colors={[transparentBackground, background]}
        locations={[0.45, 0.96]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { transform: [{ rotate: '-12deg' }] },
  topFade: { position: 'absolute', top: 0, left: 0, right: 0 },
});
