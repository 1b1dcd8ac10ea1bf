import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useCategoriesQuery } from '@/api/categories';
import { useTimeZone } from '@/api/useTimeZone';
import { IconButton } from '@/components/buttons/IconButton';
import { Chip } from '@/components/inputs/Chip';
import { ChipRow } from '@/components/inputs/ChipRow';
import { SearchField } from '@/components/inputs/SearchField';
import { useDeviceServices } from '@/device';
import type { EventFilters } from '@/lib/eventFilters';
import { convertWallTimeToInstant, formatDay, getDateKey } from '@/lib/schoolTime';
import { useCurrentTime } from '@/lib/useCurrentTime';

interface EventFilterBarProps {
  filters: EventFilters;
  onChange: (filters: EventFilters) => void;
}

export function EventFilterBar({ filters, onChange }: EventFilterBarProps): ReactElement {
  const { DateTimePicker } = useDeviceServices();
  const timeZone = useTimeZone();
  const nowMs = useCurrentTime();
  const todayKey = getDateKey(nowMs, timeZone);
  const { data: categories = [] } = useCategoriesQuery();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { dateKey, categoryId, searchQuery = '' } = filters;

  function selectDate(nextDateKey: string): void {
    setIsPickerOpen(false);
    onChange({ ...filters, dateKey: nextDateKey });
  }

  return (
    <View className="gap-2 pb-1">
      <View className="flex-row items-center gap-2 px-page">
        <SearchField
          label="Search events"
          className="flex-1"
          value={searchQuery}
          onChangeText={(text) => onChange({ ...filters, searchQuery: text })}
        />
        <IconButton
          icon={CalendarBlankIcon}
          label="Pick a date"
          variant={dateKey ? 'primary' : 'field'}
          shape="square"
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {/* The key scrolls the row back to its start, where the date's chip appears. */}
      <ChipRow key={dateKey}>
        {dateKey ? (
          <Chip
            role="checkbox"
            icon={XIcon}
            label={formatDay(convertWallTimeToInstant(dateKey, '12:00', timeZone), timeZone, nowMs)}
            isSelected
            onPress={() => onChange({ ...filters, dateKey: undefined })}
          />
        ) : null}
        <Chip
          label="All"
          isSelected={!categoryId}
          onPress={() => onChange({ ...filters, categoryId: undefined })}
        />
        {categories.map(({ id, name, color }) => (
          <Chip
            key={id}
            label={name}
            dotColor={color}
            isSelected={id === categoryId}
            onPress={() => onChange({ ...filters, categoryId: id === categoryId ? undefined : id })}
          />
        ))}
      </ChipRow>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Show events on"
          value={dateKey ?? todayKey}
          minimumDate={todayKey}
          onConfirm={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
