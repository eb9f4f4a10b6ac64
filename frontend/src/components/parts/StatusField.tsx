import { useController } from 'react-hook-form';

import { PART_STATUS_LABELS } from '../../domain/partStatus';
import { SelectField } from '../form/SelectField';
import type { PartFieldProps } from './partFormControl';
import { StatusPickerSheet } from './StatusPickerSheet';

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
