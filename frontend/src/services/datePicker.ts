export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Exactly one of `onConfirm` and `onCancel` is called, after which the caller unmounts the picker. */
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
