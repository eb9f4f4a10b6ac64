import { useController } from 'react-hook-form';

import { suggestBoxName } from '../../domain/boxes';
import { createBoxNameSchema } from '../../domain/forms/boxForm';
import { useBoxes } from '../../hooks/useBoxes';
import { NameSheet } from '../form/NameSheet';
import type { PartFieldProps } from './partFormControl';
import { ReferenceField } from './ReferenceField';
import { createBoxOptions } from './referenceOptions';

export function BoxField({ control, projectId }: PartFieldProps & { projectId: string }) {
  const { value, onChange } = useController({ control, name: 'box' }).field;
  const boxes = useBoxes(projectId).data ?? [];
  const boxNames = boxes.map((box) => box.name);
  return (
    <ReferenceField
      label="Box"
      placeholder="None"
      options={createBoxOptions(boxes)}
      value={value}
      onChange={onChange}
      createLabel="New box"
      formatNewFields={({ name }) => name}
      renderCreateSheet={({ searchText, onChoose, onClose }) => (
        <NameSheet
          title="New box"
          label="Box name"
          initialName={searchText || suggestBoxName(boxNames)}
          nameSchema={createBoxNameSchema(boxNames)}
          submitLabel="Use this box"
          onSubmit={(name) => onChoose({ newFields: { name } })}
          onClose={onClose}
        />
      )}
    />
  );
}
