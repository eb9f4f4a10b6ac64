import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

interface NameSheetProps {
  title: string;
  label: string;
  initialName?: string;
  nameSchema: z.ZodType<string, string>;
  submitLabel: string;
  /** Receives the valid name. The caller closes the sheet once it is saved. */
  onSubmit: (name: string) => unknown;
  onClose: () => void;
}

/** Asks for one name, to create or rename a record. */
export function NameSheet({ label, initialName = '', nameSchema, onSubmit, ...sheetProps }: NameSheetProps) {
  const form = useForm({ resolver: zodResolver(z.object({ name: nameSchema })), defaultValues: { name: initialName } });
  return (
    <FormSheet {...sheetProps} form={form} onSubmit={({ name }) => onSubmit(name)}>
      {(submitForm) => (
        <TextField
          control={form.control}
          name="name"
          label={label}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      )}
    </FormSheet>
  );
}
