import { useContext, useImperativeHandle, useRef, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { View } from 'react-native';

import { toggleItem } from '../../domain/collections';
import { useRecord } from '../../hooks/useRecord';
import { Chip, ChipGroup } from '../Chip';
import { Field } from '../form/Field';
import { ScrollToFieldContext } from '../form/FormScreen';
import type { ControlledFieldProps } from '../form/TextField';
import { PartPickerSheet } from './PartPickerSheet';

/** Renders nothing for a deleted part, whose id stays in the field so that restoring it restores the link. */
function LinkedPartChip({ partId, onRemove }: { partId: string; onRemove: () => void }) {
  const part = useRecord('part', partId).data;
  if (!part) return null;
  return (
    <Chip
      role="button"
      isSelected
      icon="close"
      label={part.name}
      accessibilityLabel={`Remove ${part.name}`}
      onPress={onRemove}
    />
  );
}

export function LinkedPartsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  projectId,
}: ControlledFieldProps<Values, Output, string[]> & { projectId: string }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const partIds: string[] = value;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const fieldRef = useRef<View>(null);
  const scrollToField = useContext(ScrollToFieldContext);
  useImperativeHandle(ref, () => ({ focus: () => scrollToField?.(fieldRef.current) }), [scrollToField]);

  return (
    <Field ref={fieldRef} label={label} error={fieldState.error?.message}>
      <ChipGroup>
        {partIds.map((partId) => (
          <LinkedPartChip key={partId} partId={partId} onRemove={() => onChange(toggleItem(partIds, partId))} />
        ))}
        <Chip role="button" icon="add" label="Choose parts" onPress={() => setIsPickerOpen(true)} />
      </ChipGroup>
      {isPickerOpen && (
        <PartPickerSheet
          title={label}
          projectId={projectId}
          initialPartIds={partIds}
          getConfirmLabel={() => 'Done'}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
