import { Image, type ImageSource } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCategoryIcon } from '@/components/icons/categoryIcons';
import { Icon } from '@/components/icons/Icon';
import { getCoverGradient } from '@/theme/categoryColors';
import { useIsLargeText } from '@/theme/fontScale';
import { DURATIONS_MS } from '@/theme/motion';

import { CoverPattern } from './CoverPattern';

const GRADIENT_GEOMETRY = {
  start: { x: 0, y: 0 },
  end: { x: 1, y: 1 },
  locations: [0, 0.65, 1],
} as const;

const SIZES = {
  small: { className: 'h-10 w-10 rounded-control', iconSize: 22 },
  medium: { className: 'h-12 w-12 rounded-control', iconSize: 26 },
  thumbnail: { className: 'h-[76px] w-[76px] rounded-control', iconSize: 36 },
  banner: { className: '', iconSize: 96 },
};

interface EventCoverProps {
  /** Selects the shape pattern. */
  eventId: string;
  category: { color: string; icon: string };
  size?: keyof typeof SIZES;
  /** Covers the generated picture once it has loaded. */
  photoSource?: ImageSource | null;
  /** A banner's least height, in points. */
  minHeight?: number;
  /** A banner's text, in the `onFill` tone. */
  children?: ReactNode;
  className?: string;
}

export function EventCover({
  eventId,
  category,
  size = 'thumbnail',
  photoSource,
  minHeight = 128,
  children,
  className = '',
}: EventCoverProps): ReactElement {
  const { start, middle, end } = getCoverGradient(category.color);
  const isBanner = size === 'banner';
  const hasText = Boolean(children);
  // Large text spans the full width, so it needs the space of the icon and the lighter end.
  const isTextFullWidth = useIsLargeText() && hasText;
  const bannerIconClassName = `items-end justify-end pr-page ${hasText ? 'pb-4' : 'pb-12'}`;
  return (
    <View
      className={`overflow-hidden ${SIZES[size].className} ${className}`}
      style={isBanner && { minHeight }}
    >
      <View aria-hidden className="absolute inset-0">
        <LinearGradient
          {...GRADIENT_GEOMETRY}
          colors={[start, middle, isTextFullWidth ? middle : end]}
          style={StyleSheet.absoluteFill}
        />
        {!isTextFullWidth && (
          <>
            <CoverPattern eventId={eventId} />
            <View
              className={`absolute inset-0 ${isBanner ? bannerIconClassName : 'items-center justify-center'}`}
            >
              <Icon
                icon={getCategoryIcon(category.icon)}
                size={SIZES[size].iconSize}
                tone="onFill"
                weight="duotone"
              />
            </View>
          </>
        )}
        {photoSource && (
          <Image
            source={photoSource}
            recyclingKey={eventId}
            contentFit="cover"
            transition={DURATIONS_MS.fast}
            style={StyleSheet.absoluteFill}
          />
        )}
        {photoSource && hasText && <View className="absolute inset-0 bg-scrim" />}
      </View>
      {hasText && (
        <View
          className={`grow justify-end gap-0.5 py-4 pl-page ${isTextFullWidth ? 'pr-page' : 'pr-32'}`}
        >
          {children}
        </View>
      )}
    </View>
  );
}
