import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Field } from './Field';
import { Input, type InputProps } from './Input';

/** Binds a field component to the form value at `name`, which has the type `Value`. */
export interface ControlledFieldProps<Values extends FieldValues, Output, Value = string> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
  label: string;
}

export interface TextFieldProps<Values extends FieldValues, Output>
  extends ControlledFieldProps<Values, Output>, Omit<InputProps, 'ref' | 'value' | 'onChangeText'> {
  hint?: string;
}

/** The return key moves to the next field. */
const SINGLE_LINE_PROPS: InputProps = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message} hint={hint}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        hasError={fieldState.invalid}
        {...(inputProps.multiline ? {} : SINGLE_LINE_PROPS)}
        {...inputProps}
      />
    </Field>
  );
}
