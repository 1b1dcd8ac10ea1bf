import type { ReactElement } from 'react';

import { Badge } from '@/components/feedback/Badge';
import { Icon, type IconComponent } from '@/components/icons/Icon';
import { ICON_SIZES } from '@/theme/sizing';
import type { Tone } from '@/theme/tones';

import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { className: '', tone: 'default' },
  outlined: { className: 'border border-outline bg-surface', tone: 'default' },
  field: { className: 'bg-field', tone: 'primary' },
  primary: { className: 'bg-primary', tone: 'onFill' },
  overlay: { className: 'bg-shade', tone: 'onFill' },
} as const;

const SIZE_CLASSES = { medium: 'h-11 w-11', large: 'h-[52px] w-[52px]' };
const SHAPE_CLASSES = { circle: 'rounded-full', square: 'rounded-control' };

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. It should mention `badgeCount`. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  shape?: keyof typeof SHAPE_CLASSES;
  tone?: Tone;
  badgeCount?: number;
  isFilled?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'medium',
  shape = 'circle',
  tone = VARIANTS[variant].tone,
  badgeCount = 0,
  isFilled = false,
  isDisabled = false,
  className = '',
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => void onPress()}
      className={`items-center justify-center ${VARIANTS[variant].className} ${SIZE_CLASSES[size]} ${SHAPE_CLASSES[shape]} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      <Icon
        icon={icon}
        size={ICON_SIZES.large}
        tone={tone}
        weight={isFilled ? 'fill' : 'regular'}
      />
      <Badge count={badgeCount} className="absolute -right-1 -top-1" />
    </Touchable>
  );
}
