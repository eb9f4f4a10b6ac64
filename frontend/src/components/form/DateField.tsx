import { useController, type FieldValues } from 'react-hook-form';

import { fromCalendarDate, toCalendarDate, type CalendarDate } from '../../domain/calendarDate';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { SelectField } from './SelectField';
import type { ControlledFieldProps } from './TextField';

interface DateFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<
  Values,
  Output,
  CalendarDate | null
> {
  /** Makes the date optional: it can be cleared to null, and then shows this text. */
  emptyText?: string;
  disallowsFuture?: boolean;
  onDateChosen?: (date: CalendarDate) => void;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  emptyText,
  disallowsFuture,
  onDateChosen,
}: DateFieldProps<Values, Output>) {
  const { DatePicker, clock } = useServices();
  const { formatDate } = useFormatters();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <SelectField
      ref={ref}
      label={label}
      icon="calendar-outline"
      valueText={value && formatDate(value)}
      placeholder={emptyText}
      error={fieldState.error?.message}
      onClear={emptyText ? () => onChange(null) : undefined}
      renderPicker={(closePicker) => (
        <DatePicker
          mode="date"
          title={label}
          value={value ? fromCalendarDate(value) : clock.getNow()}
          maximumDate={disallowsFuture ? clock.getNow() : undefined}
          onCancel={closePicker}
          onConfirm={(instant) => {
            closePicker();
            onChange(toCalendarDate(instant));
            onDateChosen?.(toCalendarDate(instant));
          }}
        />
      )}
    />
  );
}
