import { TextInput } from 'react-native';

import type { DatePickerProps } from '../../src/services/datePicker';

/** Confirms the local date and time that a test types into it, such as `2026-03-23T09:30`. */
export function FakeDatePicker({ onConfirm }: DatePickerProps) {
  return <TextInput aria-label="Date picker" onChangeText={(text) => onConfirm(new Date(text))} />;
}
