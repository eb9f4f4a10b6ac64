import { useState, type ReactNode } from 'react';

import { createReference, getReferenceId, type Reference } from '../../domain/forms/partForm';
import { SelectField } from '../form/SelectField';
import { PickerSheet } from '../PickerSheet';
import type { ReferenceOption } from './referenceOptions';

export interface CreateSheetProps<NewFields> {
  /** What the builder had typed into the picker's search field. */
  searchText: string;
  onChoose: (reference: Reference<NewFields>) => void;
  onClose: () => void;
}

interface ReferenceFieldProps<NewFields> {
  label: string;
  placeholder: string;
  options: ReferenceOption[];
  value: Reference<NewFields>;
  onChange: (reference: Reference<NewFields>) => void;
  createLabel: string;
  formatNewFields: (newFields: NewFields) => string;
  renderCreateSheet: (props: CreateSheetProps<NewFields>) => ReactNode;
}

/** Picks a record, or describes a new one that is created when the form is saved. */
export function ReferenceField<NewFields>({
  label,
  placeholder,
  options,
  value,
  onChange,
  createLabel,
  formatNewFields,
  renderCreateSheet,
}: ReferenceFieldProps<NewFields>) {
  const [creationText, setCreationText] = useState<string | null>(null);
  const selectedId = getReferenceId(value);
  const newName = value && 'newFields' in value ? formatNewFields(value.newFields) : null;
  const selectedName = selectedId && options.find((option) => option.value === selectedId)?.label;

  function chooseCreatedReference(reference: Reference<NewFields>) {
    onChange(reference);
    setCreationText(null);
  }

  return (
    <>
      <SelectField
        label={label}
        placeholder={placeholder}
        valueText={newName ?? selectedName}
        renderPicker={(closePicker) => (
          <PickerSheet
            title={label}
            options={options}
            selectedValue={newName === null ? selectedId : undefined}
            onSelect={(id) => onChange(createReference(id))}
            createAction={{
              label: createLabel,
              onPress: (searchText) => {
                closePicker();
                setCreationText(searchText);
              },
            }}
            onClose={closePicker}
          />
        )}
      />
      {creationText !== null &&
        renderCreateSheet({
          searchText: creationText,
          onChoose: chooseCreatedReference,
          onClose: () => setCreationText(null),
        })}
    </>
  );
}
