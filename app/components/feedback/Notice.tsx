import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/buttons/Button';
import { Icon, type IconComponent } from '@/components/icons/Icon';
import { Text } from '@/components/text/Text';
import { CONTAINER_TONES } from '@/theme/tones';

import { useAnnouncement } from './useAnnouncement';

export const NOTICE_TONES = {
  info: { ...CONTAINER_TONES.primary, icon: InfoIcon },
  success: { ...CONTAINER_TONES.success, icon: CheckCircleIcon },
  warning: { ...CONTAINER_TONES.warning, icon: WarningIcon },
  danger: { ...CONTAINER_TONES.danger, icon: WarningCircleIcon },
};

export type NoticeTone = keyof typeof NOTICE_TONES;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: NoticeTone;
  icon?: IconComponent;
  action?: ButtonProps;
  /** Pass false for standing content, as opposed to the result of an action. */
  isAnnounced?: boolean;
  className?: string;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = NOTICE_TONES[tone].icon,
  action,
  isAnnounced = true,
  className = '',
}: NoticeProps): ReactElement {
  const { className: toneClassName, contentTone } = NOTICE_TONES[tone];
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View className={`flex-row gap-2.5 rounded-control p-3 ${toneClassName} ${className}`}>
      <Icon icon={icon} tone={contentTone} weight="fill" />
      <View className="flex-1 gap-1">
        <View accessible role={isAnnounced ? 'alert' : undefined}>
          {title ? (
            <Text variant="label" tone={contentTone}>
              {title}
            </Text>
          ) : null}
          <Text variant="label" weight="regular" tone={tone === 'info' ? 'default' : contentTone}>
            {message}
          </Text>
        </View>
        {action && <Button variant="secondary" size="small" className="self-start" {...action} />}
      </View>
    </View>
  );
}
