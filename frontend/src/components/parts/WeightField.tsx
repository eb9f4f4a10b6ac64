import { useController } from 'react-hook-form';

import { TextField } from '../form/TextField';
import { UnitButton } from '../form/UnitButton';
import type { PartFieldProps } from './partFormControl';

export function WeightField({ control }: PartFieldProps) {
  const { value: unit, onChange: changeUnit } = useController({ control, name: 'weightUnit' }).field;
  return (
    <TextField
      control={control}
      name="weight"
      label="Total weight"
      inputMode="decimal"
      trailing={<UnitButton label="Weight unit" unit={unit} onPress={() => changeUnit(unit === 'kg' ? 'lb' : 'kg')} />}
    />
  );
}
