import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useExclusiveRunner } from '../../hooks/useExclusiveRunner';
import { Button } from '../Button';
import { Sheet, SheetBody, SheetSection } from '../Sheet';
import { DiscardSheet } from './DiscardSheet';

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  /** Receives the valid values. The caller closes the sheet once they are saved. */
  onSubmit: (output: Output) => unknown;
  onClose: () => void;
  /** The fields. `submitForm` lets the last one submit from the return key. */
  children: (submitForm: () => void) => ReactNode;
}

/** A short form in a sheet. A double tap submits once, and closing it with edits asks first. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Values, Output>) {
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const runExclusively = useExclusiveRunner();
  const submitForm = () => runExclusively(form.handleSubmit((output) => onSubmit(output)));

  return (
    <>
      <Sheet title={title} onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}>
        <SheetBody>{children(submitForm)}</SheetBody>
        <SheetSection>
          <Button label={submitLabel} onPress={submitForm} />
        </SheetSection>
      </Sheet>
      {isConfirmingDiscard && <DiscardSheet onDiscard={onClose} onKeepEditing={() => setIsConfirmingDiscard(false)} />}
    </>
  );
}
