import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { DateField } from '../../components/form/DateField';
import { DeleteRecordButton } from '../../components/form/DeleteRecordButton';
import { FormLoader } from '../../components/form/FormLoader';
import { FormScreen } from '../../components/form/FormScreen';
import { NotesField } from '../../components/form/NotesField';
import { toCalendarDate } from '../../domain/calendarDate';
import { pickChangedFields } from '../../domain/forms/changedFields';
import { createModificationFormSchema, type ModificationInput } from '../../domain/forms/modificationForm';
import type { Modification } from '../../domain/records';
import { useFormController } from '../../hooks/useFormController';
import { useModificationActions } from '../../hooks/useHistory';
import { useRecord } from '../../hooks/useRecord';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeTypes';

function ModificationForm({
  title,
  partId,
  modification,
}: {
  title: string;
  partId: string;
  modification: Modification | null;
}) {
  const { clock } = useServices();
  const form = useForm({
    resolver: zodResolver(createModificationFormSchema(clock.getNow)),
    defaultValues: {
      description: modification?.description ?? '',
      date: modification?.date ?? toCalendarDate(clock.getNow()),
    },
  });
  const { submitForm, closeForm, discardPrompt } = useFormController(form);
  const { logModification, updateModification } = useModificationActions();

  function saveModification(input: ModificationInput) {
    return modification
      ? updateModification(modification.id, pickChangedFields(modification, input))
      : logModification(partId, input);
  }

  return (
    <FormScreen
      title={title}
      headerActions={
        modification && <DeleteRecordButton type="modification" id={modification.id} onDeleted={closeForm} />
      }
      discardPrompt={discardPrompt}
      primaryAction={{ label: 'Save', onPress: () => submitForm(saveModification) }}
    >
      <NotesField
        control={form.control}
        name="description"
        label="What changed"
        placeholder="Rebuilt, painted, machined, adjusted…"
        autoFocus={!modification}
      />
      <DateField control={form.control} name="date" label="Date" disallowsFuture />
    </FormScreen>
  );
}

export function ModificationFormScreen({ route }: ScreenProps<'ModificationForm'>) {
  const { partId, modificationId } = route.params;
  const modificationQuery = useRecord('modification', modificationId);
  const title = modificationId ? 'Edit change' : 'Log a change';
  return (
    <FormLoader title={title} query={modificationQuery}>
      {(modification) => <ModificationForm title={title} partId={partId} modification={modification} />}
    </FormLoader>
  );
}
