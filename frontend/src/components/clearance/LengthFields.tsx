import { useController, type UseControllerReturn } from 'react-hook-form';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { changeLengthUnit, isLengthUntouched, type ClearanceFormValues } from '../../domain/forms/clearanceForm';
import type { LengthUnit } from '../../domain/settings';
import { useServices } from '../../hooks/useServices';
import { Field, FieldRow } from '../form/Field';
import { Input, type InputProps } from '../form/Input';
import { UnitButton } from '../form/UnitButton';
import type { ClearanceFieldProps } from './clearanceFormControl';

type LengthController = UseControllerReturn<ClearanceFormValues, 'value' | 'minimum'>;

interface LengthFieldProps extends InputProps {
  label: string;
  controller: LengthController;
  onToggleUnit: () => void;
}

/** The iOS decimal pad has no minus sign, and neither platform's number pad has the slash of a fraction. */
function getKeyboardType(unit: LengthUnit): KeyboardTypeOptions {
  if (Platform.OS === 'ios') return 'numbers-and-punctuation';
  // "visible-password" is Android's full keyboard with a number row and no suggestions.
  return unit === 'in' ? 'visible-password' : 'numeric';
}

function LengthField({ label, controller, onToggleUnit, ...inputProps }: LengthFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = controller;
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Input
        {...inputProps}
        ref={ref}
        aria-label={label}
        value={value.text}
        onChangeText={(text) => onChange({ ...value, text })}
        hasError={fieldState.invalid}
        keyboardType={getKeyboardType(value.unit)}
        autoCorrect={false}
        trailing={<UnitButton label={`${label} unit`} unit={value.unit} onPress={onToggleUnit} />}
      />
    </Field>
  );
}

/** The measured value and the minimum. Each has its own unit, and an untouched one follows the other's. */
export function LengthFields({ control }: ClearanceFieldProps) {
  const { decimalSeparator } = useServices().locale;
  const measured = useController({ control, name: 'value' });
  const minimum = useController({ control, name: 'minimum' });

  function toggleUnit({ field }: LengthController, { field: otherField }: LengthController) {
    const unit = field.value.unit === 'mm' ? 'in' : 'mm';
    field.onChange(changeLengthUnit(field.value, unit, decimalSeparator));
    if (isLengthUntouched(otherField.value, decimalSeparator)) {
      otherField.onChange(changeLengthUnit(otherField.value, unit, decimalSeparator));
    }
  }

  return (
    <FieldRow>
      <LengthField
        label="Measured"
        controller={measured}
        onToggleUnit={() => toggleUnit(measured, minimum)}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => KeyboardController.setFocusTo('next')}
      />
      <LengthField
        label="Minimum"
        controller={minimum}
        onToggleUnit={() => toggleUnit(minimum, measured)}
        placeholder="Optional"
        enterKeyHint="done"
      />
    </FieldRow>
  );
}
