import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { donorFormSchema, type DonorInput } from '../../domain/forms/donorForm';
import type { Reference } from '../../domain/forms/partForm';
import { createVehicleFormValues } from '../../domain/forms/vehicleForm';
import type { Donor } from '../../domain/records';
import { findMatchingVehicle } from '../../domain/vehicle';
import { FormSheet } from '../form/FormSheet';
import { VehicleFields } from '../form/VehicleFields';
import { DuplicateDonorSheet } from './DuplicateDonorSheet';

interface NewDonorSheetProps {
  donors: Donor[];
  onChoose: (reference: Reference<DonorInput>) => void;
  onClose: () => void;
}

/** Describes a donor from inside the part form. It is created when the part is saved. */
export function NewDonorSheet({ donors, onChoose, onClose }: NewDonorSheetProps) {
  const form = useForm({ resolver: zodResolver(donorFormSchema), defaultValues: createVehicleFormValues(null) });
  const [duplicate, setDuplicate] = useState<{ existingDonor: Donor; newFields: DonorInput } | null>(null);

  function chooseDonor(newFields: DonorInput) {
    const existingDonor = findMatchingVehicle(newFields, donors);
    if (existingDonor) setDuplicate({ existingDonor, newFields });
    else onChoose({ newFields });
  }

  return (
    <>
      <FormSheet title="New donor" form={form} submitLabel="Use this donor" onSubmit={chooseDonor} onClose={onClose}>
        {() => (
          <FormProvider {...form}>
            <VehicleFields />
          </FormProvider>
        )}
      </FormSheet>
      {duplicate && (
        <DuplicateDonorSheet
          existingDonor={duplicate.existingDonor}
          onUseExisting={() => onChoose({ id: duplicate.existingDonor.id })}
          onKeepBoth={() => onChoose({ newFields: duplicate.newFields })}
          onClose={() => setDuplicate(null)}
        />
      )}
    </>
  );
}
