import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button, Dialog, Portal, useTheme } from 'react-native-paper';

import type { DatePickerProps } from '../datePicker';

/** The garage-mode touch target, used in every theme because adapters cannot import the app theme. */
const BUTTON_SIZE = 64;

function AndroidDatePicker({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }: DatePickerProps) {
  // The component API reopens the system dialog whenever a prop changes; the imperative API opens it once.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

/** The iOS picker is an inline view that reports every wheel movement, so it needs its own dialog. */
function IosDatePicker({ mode, title, value, minimumDate, maximumDate, onConfirm, onCancel }: DatePickerProps) {
  const theme = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <Dialog.Title>{title}</Dialog.Title>
        <DateTimePicker
          testID="ios-date-picker"
          mode={mode}
          display="spinner"
          value={selectedDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          themeVariant={theme.dark ? 'dark' : 'light'}
          textColor={theme.colors.onSurface}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
        <Dialog.Actions>
          <Button contentStyle={styles.button} onPress={onCancel}>
            Cancel
          </Button>
          <Button contentStyle={styles.button} mode="contained" onPress={() => onConfirm(selectedDate)}>
            Done
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', marginHorizontal: 0 },
  button: { minHeight: BUTTON_SIZE, minWidth: 2 * BUTTON_SIZE },
});
