import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { CSSProperties, ReactElement } from 'react';

import { formatPickerValue, parsePickerValue } from '@/device/pickerValue';
import { MIN_TOUCH_TARGET } from '@/theme/sizing';
import { useTheme } from '@/theme/ThemeProvider';
import { FONT_FAMILIES, TYPOGRAPHY } from '@/theme/typography';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

const GRID_STYLE: CSSProperties = {
  display: 'grid',
  gridTemplateColumns: `repeat(${WEEKDAY_NAMES.length}, ${MIN_TOUCH_TARGET}px)`,
  marginTop: 16,
  textAlign: 'center',
  font: `${TYPOGRAPHY.caption.fontSize}px ${FONT_FAMILIES.medium}`,
};

const DAY_STYLE: CSSProperties = {
  height: MIN_TOUCH_TARGET,
  border: 'none',
  borderRadius: '50%',
  font: `${TYPOGRAPHY.input.fontSize}px ${FONT_FAMILIES.medium}`,
  cursor: 'pointer',
};

interface MonthGridProps {
  value: string;
  isSelectable: (value: string) => boolean;
  onSelect: (value: string) => void;
}

export function MonthGrid({ value, isSelectable, onSelect }: MonthGridProps): ReactElement {
  const { colors } = useTheme();
  const firstDay = startOfMonth(parsePickerValue('date', value));
  const days = Array.from({ length: getDaysInMonth(firstDay) }, (_, index) =>
    addDays(firstDay, index),
  );
  return (
    <div style={GRID_STYLE}>
      {WEEKDAY_NAMES.map((name) => (
        <span key={name} style={{ color: colors.textTertiary, paddingBottom: 6 }}>
          {name}
        </span>
      ))}
      {days.map((day) => {
        const dayValue = formatPickerValue('date', day);
        const isSelected = dayValue === value;
        return (
          <button
            key={dayValue}
            aria-label={format(day, 'd MMMM yyyy')}
            aria-pressed={isSelected}
            disabled={!isSelectable(dayValue)}
            onClick={() => onSelect(dayValue)}
            style={{
              ...DAY_STYLE,
              gridColumn: getISODay(day),
              background: isSelected ? colors.primary : 'none',
              color: isSelected ? colors.onFill : colors.text,
              opacity: isSelectable(dayValue) ? 1 : 0.3,
            }}
          >
            {day.getDate()}
          </button>
        );
      })}
    </div>
  );
}
