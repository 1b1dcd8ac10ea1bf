import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { useConfirm } from '@/components/feedback/useConfirm';
import { Icon } from '@/components/icons/Icon';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { formatCount } from '@/lib/formatCount';
import { formatTimeSpan, mergeTimeSpans } from '@/lib/organize/clockTime';
import type { SessionForm } from '@/lib/organize/eventForm';
import { groupSessionsByHost } from '@/lib/organize/sessions';

import { SessionRows, type SessionRowsProps } from './SessionRows';
import { VenueField } from './VenueField';

interface SessionListProps extends SessionRowsProps {
  onSave: (sessions: SessionForm[]) => void;
  onRemove: (sessions: SessionForm[]) => void;
}

function HostSlots({
  hostName,
  onSave,
  onRemove,
  ...rowProps
}: SessionListProps & { hostName: string }): ReactElement {
  const confirm = useConfirm();
  const { sessions } = rowProps;

  async function removeHost(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${hostName}?`,
      message: `This removes ${formatCount(sessions.length, 'slot')} from the event.`,
      confirmLabel: 'Remove slots',
      cancelLabel: 'Keep slots',
      isDestructive: true,
    });
    if (isConfirmed) onRemove(sessions);
  }

  return (
    <View className="gap-3 px-2.5 pb-2">
      <VenueField
        label="Room for all these slots"
        emptyLabel="Same as the event"
        value={sessions[0]?.venueId ?? null}
        onChange={(venueId) => onSave(sessions.map((session) => ({ ...session, venueId })))}
      />
      <SessionRows {...rowProps} />
      <Button label="Remove this host" variant="dangerText" size="medium" onPress={removeHost} />
    </View>
  );
}

/** Slots are folded under their host, so that hundreds of them draw only a few rows. */
export function SessionList({ sessions, ...props }: SessionListProps): ReactElement {
  const [openHostName, setOpenHostName] = useState<string | null>(null);
  const groups = groupSessionsByHost(sessions);
  const sessionsWithoutHost = groups.get('');
  const hostGroups = [...groups].filter(([hostName]) => hostName !== '');
  return (
    <View className="gap-3">
      {sessionsWithoutHost && <SessionRows {...props} sessions={sessionsWithoutHost} />}
      {hostGroups.length > 0 && (
        <ListGroup>
          {hostGroups.map(([hostName, slots]) => {
            const isOpen = hostName === openHostName;
            return (
              <View key={hostName}>
                <ListRow
                  title={hostName}
                  subtitle={`${formatCount(slots.length, 'slot')} · ${formatTimeSpan(mergeTimeSpans(slots))}`}
                  trailing={<Icon icon={isOpen ? CaretUpIcon : CaretDownIcon} tone="tertiary" />}
                  onPress={() => setOpenHostName(isOpen ? null : hostName)}
                />
                {isOpen && <HostSlots {...props} hostName={hostName} sessions={slots} />}
              </View>
            );
          })}
        </ListGroup>
      )}
    </View>
  );
}
