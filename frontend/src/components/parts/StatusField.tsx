import { useController } from 'react-hook-form';

import type { PartFieldProps } from './partFormControl';
import { StatusPickerSheet } from './StatusPickerSheet';
import { PART_STATUS_LABELS } from '../../domain/partStatus';
import { SelectField } from '../form/SelectField';

export function StatusField({ control }: PartFieldProps) {
  const { value, onChange } = useController({ control, name: 'status' }).field;
  return (
    <SelectField
      label="Status"
      valueText={PART_STATUS_LABELS[value]}
      renderPicker={(closePicker) => (
        <StatusPickerSheet selectedValue={value} onSelect={onChange} onClose={closePicker} />
      )}
    />
  );
}
