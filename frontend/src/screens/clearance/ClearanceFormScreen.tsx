import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { LengthFields } from '../../components/clearance/LengthFields';
import { ResultField } from '../../components/clearance/ResultField';
import { DateField } from '../../components/form/DateField';
import { DeleteRecordButton } from '../../components/form/DeleteRecordButton';
import { Field, FieldRow } from '../../components/form/Field';
import { FormLoader } from '../../components/form/FormLoader';
import { FormScreen } from '../../components/form/FormScreen';
import { NotesField } from '../../components/form/NotesField';
import { TextField } from '../../components/form/TextField';
import { LinkedPartsField } from '../../components/parts/LinkedPartsField';
import { PhotoField } from '../../components/photos/PhotoField';
import {
  createClearanceFormSchema,
  createClearanceFormValues,
  type ClearanceInput,
} from '../../domain/forms/clearanceForm';
import type { ClearanceCheck } from '../../domain/records';
import { useClearanceActions } from '../../hooks/useClearanceChecks';
import { useFormController } from '../../hooks/useFormController';
import { useRecord } from '../../hooks/useRecord';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useSetting } from '../../store/settingsStore';

interface ClearanceFormProps {
  title: string;
  projectId: string;
  check: ClearanceCheck | null;
}

function ClearanceForm({ title, projectId, check }: ClearanceFormProps) {
  const { clock, locale } = useServices();
  const { decimalSeparator } = locale;
  const unit = useSetting('lengthUnit');
  const form = useForm({
    resolver: zodResolver(createClearanceFormSchema(decimalSeparator, clock.getNow)),
    defaultValues: createClearanceFormValues(check, { unit, decimalSeparator, now: clock.getNow() }),
  });
  const { control } = form;
  const { submitForm, closeForm, discardPrompt } = useFormController(form);
  const { createCheck, updateCheck } = useClearanceActions();

  function saveCheck(input: ClearanceInput) {
    return check ? updateCheck(check, input) : createCheck(projectId, input);
  }

  return (
    <FormScreen
      title={title}
      headerActions={check && <DeleteRecordButton type="clearanceCheck" id={check.id} onDeleted={closeForm} />}
      discardPrompt={discardPrompt}
      primaryAction={{ label: 'Save', onPress: () => submitForm(saveCheck) }}
    >
      <FieldRow>
        <TextField control={control} name="pointA" label="Point A" placeholder="Such as header" autoFocus={!check} />
        <TextField
          control={control}
          name="pointB"
          label="Point B"
          placeholder="Such as steering box"
          autoCapitalize="none"
        />
      </FieldRow>
      <LengthFields control={control} />
      <ResultField control={control} />
      <Field label="Photos">
        <PhotoField
          control={control}
          name="photos"
          projectId={projectId}
          owner={check && { type: 'clearanceCheck', id: check.id }}
        />
      </Field>
      <LinkedPartsField control={control} name="partIds" label="Tagged parts" projectId={projectId} />
      <DateField control={control} name="measuredAt" label="Measured on" disallowsFuture />
      <NotesField control={control} name="notes" label="Notes" placeholder="Cold or hot, at ride height, full lock…" />
    </FormScreen>
  );
}

export function ClearanceFormScreen({ route }: ScreenProps<'ClearanceForm'>) {
  const { projectId, checkId } = route.params;
  const checkQuery = useRecord('clearanceCheck', checkId);
  const title = checkId ? 'Clearance check' : 'New check';
  return (
    <FormLoader title={title} query={checkQuery}>
      {(check) => <ClearanceForm title={title} projectId={projectId} check={check} />}
    </FormLoader>
  );
}
