import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

import type { DateTimePickerProps } from '../interfaces/dateTimePicker';
import { PickerDialog } from '../PickerDialog';
import { formatPickerValue, parsePickerValue } from '../pickerValue';

function parseDateRange(props: DateTimePickerProps): { minimumDate?: Date; maximumDate?: Date } {
  return {
    minimumDate: props.minimumDate ? parsePickerValue('date', props.minimumDate) : undefined,
    maximumDate: props.maximumDate ? parsePickerValue('date', props.maximumDate) : undefined,
  };
}

/** The library's component resets the dialog whenever a callback prop changes; this opens it once. */
function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const confirmDate = useEffectEvent((date: Date) =>
    props.onConfirm(formatPickerValue(mode, date)),
  );
  const cancelDialog = useEffectEvent(() => props.onCancel());
  const getDates = useEffectEvent(() => ({
    value: parsePickerValue(mode, props.value),
    ...parseDateRange(props),
  }));

  useEffect(() => {
    let isMounted = true;
    DateTimePickerAndroid.open({
      ...getDates(),
      mode,
      is24Hour: true,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => isMounted && cancelDialog(),
    });
    return () => {
      isMounted = false;
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, onConfirm, onCancel } = props;
  const { scheme, colors } = useTheme();
  const [date, setDate] = useState(() => parsePickerValue(mode, value));
  return (
    <PickerDialog
      title={title}
      onConfirm={() => onConfirm(formatPickerValue(mode, date))}
      onCancel={onCancel}
    >
      <NativePicker
        {...parseDateRange(props)}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        themeVariant={scheme}
        accentColor={colors.primaryText}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
      />
    </PickerDialog>
  );
}

export const ExpoDateTimePicker =
  Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;
