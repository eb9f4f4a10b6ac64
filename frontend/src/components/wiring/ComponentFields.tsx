import { useController, useWatch, type UseFormReturn } from 'react-hook-form';

import { splitIntoBatches } from '../../domain/collections';
import { parsePinCount, type ComponentFormValues, type ComponentInput } from '../../domain/forms/diagramForms';
import { listPinNumbers, MAX_PIN_COUNT } from '../../domain/wiring/pins';
import { useRecord } from '../../hooks/useRecord';
import { FieldRow } from '../form/Field';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';
import { IconButton } from '../IconButton';
import { PartPickerSheet } from '../parts/PartPickerSheet';
import { SectionHeader } from '../SectionHeader';

interface ComponentFieldsProps {
  form: UseFormReturn<ComponentFormValues, unknown, ComponentInput>;
  projectId: string;
}

function LinkedPartField({ form, projectId }: ComponentFieldsProps) {
  const { value: partId, onChange } = useController({ control: form.control, name: 'partId' }).field;
  const part = useRecord('part', partId ?? undefined).data;
  return (
    <SelectField
      label="Linked part"
      valueText={part?.name}
      placeholder="None"
      onClear={() => onChange(null)}
      renderPicker={(closePicker) => (
        <PartPickerSheet
          title="Linked part"
          projectId={projectId}
          initialPartIds={partId ? [partId] : []}
          onConfirm={([selectedId = null]) => onChange(selectedId)}
          onClose={closePicker}
        />
      )}
    />
  );
}

export function ComponentFields({ form, projectId }: ComponentFieldsProps) {
  const { control } = form;
  const pinCountResult = parsePinCount(useWatch({ control, name: 'pinCount' }));
  const pinCount = pinCountResult.ok ? pinCountResult.value : 0;
  const setPinCount = (count: number) =>
    form.setValue('pinCount', String(count), { shouldDirty: true, shouldValidate: true });
  const renderPinField = (pin: number | undefined) =>
    pin && <TextField control={control} name={`pinLabels.${pin - 1}`} label={`Pin ${pin}`} autoCorrect={false} />;

  return (
    <>
      <TextField
        control={control}
        name="label"
        label="Label"
        placeholder="Alternator, relay, bulkhead plug…"
        autoFocus={!form.formState.defaultValues?.label}
      />
      <LinkedPartField form={form} projectId={projectId} />
      <TextField
        control={control}
        name="pinCount"
        label="Number of pins"
        inputMode="numeric"
        selectTextOnFocus
        trailing={
          <>
            <IconButton
              icon="remove"
              label="Remove a pin"
              color="primary"
              disabled={pinCount <= 1}
              onPress={() => setPinCount(pinCount - 1)}
            />
            <IconButton
              icon="add"
              label="Add a pin"
              color="primary"
              disabled={pinCount >= MAX_PIN_COUNT}
              onPress={() => setPinCount(pinCount + 1)}
            />
          </>
        }
      />
      {pinCount > 0 && <SectionHeader title="Pin names" caption="Optional" />}
      {splitIntoBatches(listPinNumbers(pinCount), 2).map(([leftPin, rightPin]) => (
        <FieldRow key={leftPin}>
          {renderPinField(leftPin)}
          {renderPinField(rightPin)}
        </FieldRow>
      ))}
    </>
  );
}
