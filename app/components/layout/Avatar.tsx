import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { useFontScale } from '@/theme/fontScale';
import { CONTAINER_TONES, type ContainerTone } from '@/theme/tones';

const MAX_AVATAR_SCALE = 1.3;

const SIZES = {
  small: { diameter: 32, textVariant: 'badge' },
  medium: { diameter: 40, textVariant: 'badge' },
  large: { diameter: 80, textVariant: 'pageTitle' },
} as const;

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const letters = name
    .normalize()
    .split(/\s+/)
    .flatMap((word) => word.match(/\p{L}/u) ?? []);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

interface AvatarProps {
  name: string;
  size?: keyof typeof SIZES;
  tone?: ContainerTone;
}

/** Hidden from screen readers, since the name is always beside it. */
export function Avatar({ name, size = 'medium', tone = 'primary' }: AvatarProps): ReactElement {
  const { className, contentTone } = CONTAINER_TONES[tone];
  const diameter = SIZES[size].diameter * Math.min(useFontScale(), MAX_AVATAR_SCALE);
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${className}`}
      style={{ width: diameter, height: diameter }}
    >
      <Text variant={SIZES[size].textVariant} weight="semibold" tone={contentTone}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
