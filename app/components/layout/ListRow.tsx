import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable, type TouchableProps } from '@/components/buttons/Touchable';
import { Icon, type IconComponent } from '@/components/icons/Icon';
import { Text } from '@/components/text/Text';
import { useIsLargeText } from '@/theme/fontScale';

import { IconTile } from './IconTile';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  /** Shown in an IconTile, which is dropped at large font scales. */
  icon?: IconComponent;
  leading?: ReactNode;
  /** A value or a pill at the end, which moves under the title at large font scales. */
  detail?: ReactNode;
  /** Stays at the end. A control here is outside the row's own touch target. */
  action?: ReactNode;
  /** Decoration at the end, inside the row's touch target. */
  trailing?: ReactNode;
  /** Extra lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  detail,
  action,
  trailing,
  children,
  onPress,
  hasChevron = Boolean(onPress) && !action && !trailing,
  isDestructive = false,
  isDisabled = false,
  accessibilityLabel,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const className = `flex-1 flex-row items-center gap-3 p-3 ${isDisabled ? 'opacity-50' : ''}`;
  const detailContent =
    typeof detail === 'string' ? <Text tone="secondary">{detail}</Text> : detail;
  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />}
      {leading}
      <View className="min-h-7 flex-1 justify-center">
        <Text className="text-left" weight="semibold" tone={isDestructive ? 'danger' : 'default'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="supporting" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
        {detail && isLargeText ? <View className="mt-1">{detailContent}</View> : null}
      </View>
      {detail && !isLargeText ? <View className="max-w-[45%]">{detailContent}</View> : null}
      {trailing}
      {hasChevron && <Icon icon={CaretRightIcon} size="small" tone="tertiary" />}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Touchable
          {...accessibilityProps}
          aria-label={accessibilityLabel}
          disabled={isDisabled}
          onPress={() => void onPress()}
          className={className}
        >
          {content}
        </Touchable>
      ) : (
        <View className={className}>{content}</View>
      )}
      {action ? <View className="max-w-[45%] pr-2">{action}</View> : null}
    </View>
  );
}
