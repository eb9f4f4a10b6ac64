import { useController, useFormContext } from 'react-hook-form';

import type { VehicleFormValues } from '../../domain/forms/vehicleForm';
import { Button } from '../Button';
import { FieldRow } from './Field';
import { TextField } from './TextField';

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false } as const;

/** The fields that identify a project's or a donor's vehicle. Requires a `FormProvider`. */
export function VehicleFields() {
  const { control, getValues, setValue } = useFormContext<VehicleFormValues, unknown>();
  const isVinInvalid = useController({ control, name: 'vin' }).fieldState.invalid;

  function moveVinToChassisNumber() {
    const { vin, chassisNumber } = getValues();
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('chassisNumber', [chassisNumber.trim(), vin.trim()].filter(Boolean).join(', '), options);
    setValue('vin', '', options);
  }

  return (
    <>
      <FieldRow weights={[3, 5, 5]}>
        <TextField control={control} name="year" label="Year" inputMode="numeric" />
        <TextField control={control} name="make" label="Make" autoCapitalize="words" autoCorrect={false} />
        <TextField control={control} name="model" label="Model" autoCapitalize="words" autoCorrect={false} />
      </FieldRow>
      <TextField control={control} name="vin" label="VIN" {...CODE_INPUT_PROPS} />
      {isVinInvalid && (
        <Button
          variant="secondary"
          icon="arrow-down"
          label="Keep it as the chassis or hull number"
          onPress={moveVinToChassisNumber}
        />
      )}
      <TextField control={control} name="chassisNumber" label="Chassis or hull number" {...CODE_INPUT_PROPS} />
    </>
  );
}
