/**
 * A modal dialog that is open while mounted. Values are wall-clock strings without a time zone:
 * `yyyy-MM-dd` in `date` mode and `HH:mm` in `time` mode.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
