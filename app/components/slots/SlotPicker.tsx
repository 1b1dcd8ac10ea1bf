import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/inputs/SearchField';
import { BottomBar } from '@/components/layout/BottomBar';
import { DataList } from '@/components/layout/DataList';
import { ConfirmRegistrationButton } from '@/components/registration/ConfirmRegistrationButton';
import { EventClashWarning } from '@/components/registration/EventClashWarning';
import { RegistrationProblem } from '@/components/registration/RegistrationProblem';
import type { RegistrationForm } from '@/components/registration/useRegistrationForm';
import { WaitlistNotice } from '@/components/registration/WaitlistNotice';
import { Text } from '@/components/text/Text';
import { describeHost, groupSlotsByHost } from '@/lib/appointmentSlots';
import { formatCount } from '@/lib/formatCount';
import { filterBySearchQuery } from '@/lib/search';
import { useIsLargeText } from '@/theme/fontScale';

import { HostCard } from './HostCard';

const SEARCHABLE_HOST_COUNT = 7;

interface SlotPickerProps {
  form: RegistrationForm;
  onRefresh: () => Promise<unknown>;
}

export function SlotPicker({ form, onRefresh }: SlotPickerProps): ReactElement {
  const isLargeText = useIsLargeText();
  const hosts = groupSlotsByHost(form.event.sessions);
  const [searchQuery, setSearchQuery] = useState('');
  const [expandedHostNames, setExpandedHostNames] = useState(
    hosts.slice(0, 1).map(({ hostName }) => hostName),
  );
  const selectedCount = form.selectedSessions.length;
  // Other cards stay expanded: collapsing one above would move this one off the screen.
  function toggleHost(hostName: string): void {
    Keyboard.dismiss();
    setExpandedHostNames((names) =>
      names.includes(hostName) ? names.filter((name) => name !== hostName) : [...names, hostName],
    );
  }

  // At large font scales a fixed bar with a notice would cover the slots, so it ends the list.
  const footer = (
    <>
      <EventClashWarning form={form} />
      <RegistrationProblem form={form} />
      {selectedCount > 0 && (
        <Text variant="label" tone="secondary" className="text-center">
          {formatCount(selectedCount, 'time')} chosen
        </Text>
      )}
      <ConfirmRegistrationButton form={form} />
    </>
  );
  return (
    <>
      <DataList
        data={filterBySearchQuery(
          hosts,
          searchQuery,
          (host) => `${host.hostName} ${describeHost(host)}`,
        )}
        keyExtractor={(host) => host.hostName}
        onRefresh={onRefresh}
        contentContainerStyle={{ paddingTop: 0 }}
        renderItem={({ item: host }) => (
          <HostCard
            host={host}
            form={form}
            isExpanded={expandedHostNames.includes(host.hostName)}
            onToggle={() => toggleHost(host.hostName)}
          />
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <Text variant="label" weight="regular" tone="secondary">
              Pick one time with each person you’d like to see. We keep five minutes between them.
            </Text>
            <WaitlistNotice form={form} />
            {hosts.length >= SEARCHABLE_HOST_COUNT && (
              <SearchField
                label="Search by name or room"
                value={searchQuery}
                onChangeText={setSearchQuery}
              />
            )}
          </View>
        }
        ListFooterComponent={isLargeText ? <View className="gap-3 pt-3">{footer}</View> : null}
        ListEmptyComponent={
          <EmptyState icon={MagnifyingGlassIcon} title="No matches" message="Try another name." />
        }
      />
      {!isLargeText && <BottomBar>{footer}</BottomBar>}
    </>
  );
}
