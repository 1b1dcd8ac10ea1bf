import { useState, type CSSProperties, type ReactElement } from 'react';

import type { DateTimePickerProps } from '@/device';
import { PickerDialog } from '@/device/PickerDialog';
import { CONTROL_HEIGHTS, PAGE_MARGIN, RADII } from '@/theme/sizing';
import { useTheme } from '@/theme/ThemeProvider';
import { FONT_FAMILIES, TYPOGRAPHY } from '@/theme/typography';

import { MonthGrid } from './MonthGrid';

const INPUT_STYLE: CSSProperties = {
  width: `calc(100% - ${2 * PAGE_MARGIN}px)`,
  minHeight: CONTROL_HEIGHTS.large,
  padding: '0 16px',
  boxSizing: 'border-box',
  border: 'none',
  outlineOffset: -2,
  borderRadius: RADII.control,
  font: `${TYPOGRAPHY.heading.fontSize}px ${FONT_FAMILIES.medium}`,
};

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { scheme, colors } = useTheme();
  const [value, setValue] = useState(props.value);

  function isSelectable(candidate: string): boolean {
    const isInRange =
      candidate >= (minimumDate ?? candidate) && candidate <= (maximumDate ?? candidate);
    return candidate !== '' && (mode === 'time' || isInRange);
  }

  return (
    <PickerDialog
      title={title}
      onConfirm={() => isSelectable(value) && onConfirm(value)}
      onCancel={onCancel}
    >
      <input
        type={mode}
        data-testid="date-time-input"
        aria-label={mode === 'date' ? 'Date' : 'Time'}
        min={mode === 'date' ? minimumDate : undefined}
        max={mode === 'date' ? (maximumDate ?? '9999-12-31') : undefined}
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={{
          ...INPUT_STYLE,
          colorScheme: scheme,
          background: colors.field,
          color: colors.text,
        }}
      />
      {mode === 'date' && (
        <MonthGrid value={value || props.value} isSelectable={isSelectable} onSelect={setValue} />
      )}
    </PickerDialog>
  );
}
