import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormLoader } from '../../components/form/FormLoader';
import { FormScreen } from '../../components/form/FormScreen';
import { Notice } from '../../components/Notice';
import { PartFields } from '../../components/parts/PartFields';
import { PhotoField } from '../../components/photos/PhotoField';
import type { PartDraft } from '../../db/partDrafts';
import {
  createEmptyPartFormValues,
  createNextPartFormValues,
  createPartFormSchema,
  createPartFormValues,
  createPartInput,
  createReference,
  type PartFormValues,
  type PartInput,
} from '../../domain/forms/partForm';
import type { Category, Part } from '../../domain/records';
import { useCategories } from '../../hooks/useCategories';
import { combineQueries } from '../../hooks/useDatabaseQuery';
import { useFormController } from '../../hooks/useFormController';
import { usePartDraftAutosave, usePartFormSource } from '../../hooks/usePartDrafts';
import { usePartActions } from '../../hooks/useParts';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeTypes';
import { showMessage } from '../../store/messageStore';
import { useSetting } from '../../store/settingsStore';

interface PartFormProps {
  title: string;
  projectId: string;
  /** The part as it was when editing began. Null for a new part. */
  initialPart: Part | null;
  defaultValues: PartFormValues;
  draft: PartDraft | null;
}

function PartForm({ title, projectId, initialPart, defaultValues, draft }: PartFormProps) {
  const { locale, clock } = useServices();
  const form = useForm({
    resolver: zodResolver(createPartFormSchema(locale.decimalSeparator, clock.getNow)),
    defaultValues,
  });
  const { scheduleAutosave, cancelAutosave, discardDraft } = usePartDraftAutosave(form, projectId, initialPart);
  const { submitForm, discardPrompt } = useFormController(form, discardDraft);
  const { createPartFromForm, updatePartFromForm } = usePartActions();
  const [isDraftShown, setIsDraftShown] = useState(draft !== null);

  useEffect(() => {
    if (draft) form.reset(draft.formValues, { keepDefaultValues: true, keepFieldsRef: true });
  }, [draft, form]);

  async function savePart(input: PartInput) {
    cancelAutosave();
    const result = await (initialPart ? updatePartFromForm(initialPart, input) : createPartFromForm(projectId, input));
    if (!result.ok) scheduleAutosave();
    return result;
  }

  function startNextPart(savedPart: Part) {
    showMessage(`${savedPart.name} saved`);
    setIsDraftShown(false);
    form.setFocus('name');
    form.reset(createNextPartFormValues(savedPart, form.getValues('weightUnit')), { keepFieldsRef: true });
  }

  return (
    <FormScreen
      title={title}
      discardPrompt={discardPrompt}
      primaryAction={{ label: 'Save', onPress: () => submitForm(savePart) }}
      secondaryAction={
        initialPart ? undefined : { label: 'Save and add another', onPress: () => submitForm(savePart, startNextPart) }
      }
    >
      {isDraftShown && <Notice icon="refresh" message="This is what you had typed before the app closed." />}
      <PhotoField
        control={form.control}
        name="photos"
        projectId={projectId}
        owner={initialPart && { type: 'part', id: initialPart.id }}
        draftTarget={{ projectId, partId: initialPart?.id ?? null }}
      />
      <PartFields form={form} projectId={projectId} focusesName={!initialPart} />
    </FormScreen>
  );
}

export function PartFormScreen({ route }: ScreenProps<'PartForm'>) {
  const { projectId, partId = null, duplicatedPartId = null, categoryId, donorId, boxId } = route.params;
  const { decimalSeparator } = useServices().locale;
  const currency = useSetting('currency');
  const weightUnit = useSetting('weightUnit');
  const sourceQuery = usePartFormSource({ projectId, partId }, partId ?? duplicatedPartId);
  const categoriesQuery = useCategories(projectId);
  const title = partId ? 'Edit part' : 'New part';

  function createDefaultValues(sourcePart: Part | null, categories: Category[]): PartFormValues {
    if (sourcePart) return createPartFormValues(createPartInput(sourcePart), weightUnit, decimalSeparator);
    return {
      ...createEmptyPartFormValues({ currency, weightUnit }),
      category: createReference(categoryId ?? categories[0]?.id),
      donor: createReference(donorId),
      box: createReference(boxId),
    };
  }

  return (
    <FormLoader title={title} query={combineQueries(sourceQuery, categoriesQuery)}>
      {([{ draft, sourcePart }, categories]) => (
        <PartForm
          title={title}
          projectId={projectId}
          initialPart={partId ? (draft?.initialPart ?? sourcePart) : null}
          defaultValues={createDefaultValues(sourcePart, categories)}
          draft={draft}
        />
      )}
    </FormLoader>
  );
}
