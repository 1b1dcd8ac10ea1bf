import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import type { EventSession } from '@/api/events';
import { useTimeZone } from '@/api/useTimeZone';
import { StatusPill } from '@/components/feedback/StatusPill';
import { Icon } from '@/components/icons/Icon';
import { Avatar } from '@/components/layout/Avatar';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import type { RegistrationForm } from '@/components/registration/useRegistrationForm';
import { useDeviceServices } from '@/device';
import { describeHost, getSlotState, toggleSlot, type HostGroup } from '@/lib/appointmentSlots';
import { formatTime } from '@/lib/schoolTime';
import { useIsLargeText } from '@/theme/fontScale';

import { SlotButton } from './SlotButton';

interface HostCardProps {
  host: HostGroup;
  form: RegistrationForm;
  isExpanded: boolean;
  onToggle: () => void;
}

/** Only an expanded card renders its slots, which keeps an evening of hundreds quick. */
export function HostCard({ host, form, isExpanded, onToggle }: HostCardProps): ReactElement {
  const { playHaptic } = useDeviceServices();
  const isLargeText = useIsLargeText();
  const timeZone = useTimeZone();
  const selectedTimes = form.selectedSessions
    .filter((session) => host.slots.includes(session))
    .map((session) => formatTime(session.startAt, timeZone))
    .join(', ');
  const subtitle = describeHost(host);
  const status = selectedTimes ? `Chosen: ${selectedTimes}` : '';

  function selectSlot(slot: EventSession): void {
    // The search keyboard would cover the confirm button.
    Keyboard.dismiss();
    playHaptic('selection');
    form.selectSessions(toggleSlot(form.selectedSessions, slot));
  }

  return (
    <Card padding="none">
      <ListRow
        title={host.hostName}
        subtitle={subtitle}
        accessibilityLabel={[
          host.hostName,
          subtitle,
          status,
          isExpanded ? 'Hide times' : 'Show times',
        ]
          .filter(Boolean)
          .join(', ')}
        leading={!isLargeText && <Avatar name={host.hostName} />}
        detail={
          selectedTimes ? (
            <StatusPill label={selectedTimes} tone="primary" icon={CheckCircleIcon} />
          ) : null
        }
        trailing={
          <Icon icon={isExpanded ? CaretUpIcon : CaretDownIcon} size="small" tone="tertiary" />
        }
        onPress={onToggle}
      />
      {isExpanded && (
        <View
          role="group"
          aria-label={`Times with ${host.hostName}`}
          className="flex-row flex-wrap px-2 pb-2"
        >
          {host.slots.map((slot) => (
            <View key={slot.id} className={`p-1 ${isLargeText ? 'w-1/2' : 'w-1/3'}`}>
              <SlotButton
                slot={slot}
                state={getSlotState(slot, form.selectedSessions, form.isSessionTaken(slot))}
                onPress={() => selectSlot(slot)}
              />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
