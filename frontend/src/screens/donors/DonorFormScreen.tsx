import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { DuplicateDonorSheet } from '../../components/donors/DuplicateDonorSheet';
import { FormLoader } from '../../components/form/FormLoader';
import { FormScreen } from '../../components/form/FormScreen';
import { NotesField } from '../../components/form/NotesField';
import { VehicleFields } from '../../components/form/VehicleFields';
import { pickChangedFields } from '../../domain/forms/changedFields';
import { donorFormSchema, type DonorInput } from '../../domain/forms/donorForm';
import { createVehicleFormValues } from '../../domain/forms/vehicleForm';
import type { Donor } from '../../domain/records';
import { findMatchingVehicle } from '../../domain/vehicle';
import type { ActionResult } from '../../hooks/useDatabaseAction';
import { useDonorActions, useDonors } from '../../hooks/useDonors';
import { useFormController } from '../../hooks/useFormController';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/routeTypes';

function DonorForm({
  title,
  donor,
  route,
  navigation,
}: ScreenProps<'DonorForm'> & { title: string; donor: Donor | null }) {
  const { projectId } = route.params;
  const form = useForm({ resolver: zodResolver(donorFormSchema), defaultValues: createVehicleFormValues(donor) });
  const { submitForm, closeForm, discardPrompt } = useFormController(form);
  const { createDonor, updateDonor } = useDonorActions();
  const donors = useDonors(projectId).data ?? [];
  const [existingDonor, setExistingDonor] = useState<Donor | null>(null);

  function openDonor({ id }: Donor) {
    setExistingDonor(null);
    closeForm(() => navigation.replace('DonorDetail', { donorId: id }));
  }

  async function createUnlessDuplicate(input: DonorInput): Promise<ActionResult<Donor>> {
    const matchingDonor = findMatchingVehicle(input, donors);
    if (!matchingDonor) return createDonor(projectId, input);
    setExistingDonor(matchingDonor);
    return { ok: false };
  }

  function saveDonor() {
    return donor
      ? submitForm((input) => updateDonor(donor.id, pickChangedFields(donor, input)))
      : submitForm(createUnlessDuplicate, openDonor);
  }

  return (
    <FormScreen title={title} discardPrompt={discardPrompt} primaryAction={{ label: 'Save', onPress: saveDonor }}>
      <FormProvider {...form}>
        <VehicleFields />
      </FormProvider>
      <NotesField
        control={form.control}
        name="notes"
        label="Notes"
        placeholder="Where you found it, its mileage, what is left on it…"
      />
      {existingDonor && (
        <DuplicateDonorSheet
          existingDonor={existingDonor}
          onUseExisting={() => openDonor(existingDonor)}
          onKeepBoth={() => submitForm((input) => createDonor(projectId, input), openDonor)}
          onClose={() => setExistingDonor(null)}
        />
      )}
    </FormScreen>
  );
}

export function DonorFormScreen(props: ScreenProps<'DonorForm'>) {
  const { donorId } = props.route.params;
  const donorQuery = useRecord('donor', donorId);
  const title = donorId ? 'Edit donor' : 'New donor';
  return (
    <FormLoader title={title} query={donorQuery}>
      {(donor) => <DonorForm {...props} title={title} donor={donor} />}
    </FormLoader>
  );
}
