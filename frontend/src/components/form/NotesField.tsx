import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type NotesFieldProps<Values extends FieldValues, Output> = Pick<
  TextFieldProps<Values, Output>,
  'control' | 'name' | 'label' | 'placeholder' | 'autoFocus'
>;

/** The multi-line field of every form. */
export function NotesField<Values extends FieldValues, Output>(props: NotesFieldProps<Values, Output>) {
  return <TextField {...props} multiline />;
}
