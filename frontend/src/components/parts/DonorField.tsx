import { useController } from 'react-hook-form';

import type { DonorInput } from '../../domain/forms/donorForm';
import { formatVehicleName } from '../../domain/vehicle';
import { useDonors } from '../../hooks/useDonors';
import { NewDonorSheet } from '../donors/NewDonorSheet';
import type { PartFieldProps } from './partFormControl';
import { ReferenceField } from './ReferenceField';
import { createDonorOptions } from './referenceOptions';

export function DonorField({ control, projectId }: PartFieldProps & { projectId: string }) {
  const { value, onChange } = useController({ control, name: 'donor' }).field;
  const donors = useDonors(projectId).data ?? [];
  return (
    <ReferenceField<DonorInput>
      label="Donor vehicle"
      placeholder="None"
      options={createDonorOptions(donors)}
      value={value}
      onChange={onChange}
      createLabel="New donor"
      formatNewFields={formatVehicleName}
      renderCreateSheet={({ onChoose, onClose }) => (
        <NewDonorSheet donors={donors} onChoose={onChoose} onClose={onClose} />
      )}
    />
  );
}
