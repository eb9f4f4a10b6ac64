import { useController, type Control } from 'react-hook-form';

import type { WireFormValues, WireInput } from '../../domain/forms/diagramForms';
import type { DiagramComponent } from '../../domain/records';
import { formatPin, listPinNumbers } from '../../domain/wiring/pins';
import { formatWireColors } from '../../domain/wiring/wireColors';
import { FieldRow } from '../form/Field';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';
import { PickerSheet } from '../PickerSheet';
import { RECORD_ICONS } from '../recordIcons';
import { WireColorSheet } from './WireColorSheet';

interface WireFieldsProps {
  control: Control<WireFormValues, unknown, WireInput>;
  components: DiagramComponent[];
}

function WireEndFields({ control, components, end, label }: WireFieldsProps & { end: 'from' | 'to'; label: string }) {
  const {
    field: { ref: componentRef, value: componentId, onChange: setComponentId },
    fieldState: componentState,
  } = useController({ control, name: `${end}ComponentId` });
  const {
    field: { ref: pinRef, value: selectedPin, onChange: setPin },
    fieldState: pinState,
  } = useController({ control, name: `${end}Pin` });
  const component = components.find(({ id }) => id === componentId);
  const pinOptions = component
    ? listPinNumbers(component.pinCount).map((pin) => ({ value: pin, label: formatPin(component, pin) }))
    : [];

  function selectComponent(selectedId: string | null) {
    if (selectedId !== componentId) setPin(null);
    setComponentId(selectedId);
  }

  return (
    <FieldRow>
      <SelectField
        ref={componentRef}
        label={label}
        valueText={component?.label}
        error={componentState.error?.message}
        renderPicker={(closePicker) => (
          <PickerSheet
            title={label}
            options={components.map((option) => ({
              value: option.id,
              label: option.label,
              icon: RECORD_ICONS.diagramComponent,
            }))}
            selectedValue={componentId}
            onSelect={selectComponent}
            onClose={closePicker}
          />
        )}
      />
      <SelectField
        ref={pinRef}
        label={`${label} pin`}
        valueText={pinOptions.find((option) => option.value === selectedPin)?.label}
        error={pinState.error?.message}
        renderPicker={(closePicker) => (
          <PickerSheet
            title={component?.label ?? 'Choose the component first'}
            options={pinOptions}
            selectedValue={selectedPin}
            onSelect={setPin}
            onClose={closePicker}
          />
        )}
      />
    </FieldRow>
  );
}

export function WireFields({ control, components }: WireFieldsProps) {
  const { value: colors, onChange: setColors } = useController({ control, name: 'colors' }).field;
  return (
    <>
      <WireEndFields control={control} components={components} end="from" label="From" />
      <WireEndFields control={control} components={components} end="to" label="To" />
      <FieldRow>
        <SelectField
          label="Colour"
          valueText={formatWireColors(colors)}
          icon="color-palette-outline"
          renderPicker={(closePicker) => (
            <WireColorSheet title="Wire colour" initialColors={colors} onConfirm={setColors} onClose={closePicker} />
          )}
        />
        <TextField control={control} name="gauge" label="Gauge" placeholder="16 AWG or 1.5 mm²" autoCorrect={false} />
      </FieldRow>
      <TextField control={control} name="label" label="Label" placeholder="Circuit number or purpose" />
    </>
  );
}
