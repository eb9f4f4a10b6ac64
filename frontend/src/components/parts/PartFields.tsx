import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { PartFormValues, PartInput } from '../../domain/forms/partForm';
import { DateField } from '../form/DateField';
import { FieldRow } from '../form/Field';
import { NotesField } from '../form/NotesField';
import { TextField } from '../form/TextField';
import { BoxField } from './BoxField';
import { CategoryField } from './CategoryField';
import { DonorField } from './DonorField';
import { PriceField } from './PriceField';
import { StatusField } from './StatusField';
import { SupplierSuggestions } from './SupplierSuggestions';
import { WeightField } from './WeightField';

interface PartFieldsProps {
  form: UseFormReturn<PartFormValues, unknown, PartInput>;
  projectId: string;
  focusesName: boolean;
}

export function PartFields({ form: { control, setValue }, projectId, focusesName }: PartFieldsProps) {
  const [isSuggestingSuppliers, setIsSuggestingSuppliers] = useState(false);
  return (
    <>
      <TextField control={control} name="name" label="Name" autoFocus={focusesName} />
      <FieldRow>
        <CategoryField control={control} projectId={projectId} />
        <StatusField control={control} />
      </FieldRow>
      <DonorField control={control} projectId={projectId} />
      <FieldRow>
        <TextField
          control={control}
          name="partNumber"
          label="Part number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="supplier"
          label="Supplier"
          autoCapitalize="words"
          autoCorrect={false}
          onFocus={() => setIsSuggestingSuppliers(true)}
        />
      </FieldRow>
      {isSuggestingSuppliers && (
        <SupplierSuggestions
          control={control}
          onSelect={(supplier) => setValue('supplier', supplier, { shouldDirty: true })}
        />
      )}
      <FieldRow weights={[4, 8, 7]}>
        <TextField control={control} name="quantity" label="Quantity" inputMode="decimal" selectTextOnFocus />
        <PriceField control={control} />
        <WeightField control={control} />
      </FieldRow>
      <FieldRow>
        <BoxField control={control} projectId={projectId} />
        <DateField
          control={control}
          name="installDate"
          label="Install date"
          emptyText="Not yet"
          disallowsFuture
          onDateChosen={() => setValue('status', 'installed', { shouldDirty: true })}
        />
      </FieldRow>
      <NotesField control={control} name="notes" label="Notes" />
    </>
  );
}
