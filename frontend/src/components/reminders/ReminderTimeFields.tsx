import { useController, type UseFormReturn } from 'react-hook-form';

import {
  TIME_PRESETS,
  type LocalDateTime,
  type ReminderFormValues,
  type ReminderInput,
} from '../../domain/forms/reminderForm';
import { combineDateAndTime, toTimeOfDay } from '../../domain/timeOfDay';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { Chip, ChipScroller } from '../Chip';
import { DateField } from '../form/DateField';
import { FieldRow } from '../form/Field';
import { SelectField } from '../form/SelectField';
import { VerticalStack } from '../Stack';

export function ReminderTimeFields({ form }: { form: UseFormReturn<ReminderFormValues, unknown, ReminderInput> }) {
  const { control, clearErrors } = form;
  const { DatePicker, clock } = useServices();
  const { formatTime } = useFormatters();
  const { value: date, onChange: changeDate } = useController({ control, name: 'date' }).field;
  const {
    field: { ref, value: time, onChange: changeTime },
    fieldState,
  } = useController({ control, name: 'time' });
  const fireAt = combineDateAndTime(date, time);

  function applyPreset(preset: LocalDateTime) {
    changeDate(preset.date);
    changeTime(preset.time);
  }

  return (
    <VerticalStack gap="tiny">
      <FieldRow>
        <DateField control={control} name="date" label="Date" onDateChosen={() => clearErrors('time')} />
        <SelectField
          ref={ref}
          label="Time"
          icon="time-outline"
          valueText={formatTime(fireAt)}
          error={fieldState.error?.message}
          renderPicker={(closePicker) => (
            <DatePicker
              mode="time"
              title="Time"
              value={fireAt}
              onCancel={closePicker}
              onConfirm={(instant) => {
                closePicker();
                changeTime(toTimeOfDay(instant));
              }}
            />
          )}
        />
      </FieldRow>
      <ChipScroller>
        {TIME_PRESETS.map(({ label, getDateTime }) => (
          <Chip key={label} role="button" label={label} onPress={() => applyPreset(getDateTime(clock.getNow()))} />
        ))}
      </ChipScroller>
    </VerticalStack>
  );
}
