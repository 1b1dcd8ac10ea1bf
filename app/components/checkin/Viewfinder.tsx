import type { ReactElement } from 'react';
import { View } from 'react-native';

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-sheet border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-sheet border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-sheet border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-sheet border-b-4 border-r-4',
];

/** A square that takes the free height, down to nothing at large font scales. */
export function Viewfinder(): ReactElement {
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="min-h-0 flex-1 items-center justify-center overflow-hidden"
    >
      <View className="absolute aspect-square h-[85%] max-h-64 min-h-24">
        {CORNER_CLASSES.map((className) => (
          <View key={className} className={`absolute h-11 w-11 border-on-fill ${className}`} />
        ))}
      </View>
    </View>
  );
}
