import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import {
  deletePartDraft,
  findPartDraft,
  listResumablePartDrafts,
  savePartDraft,
  type PartDraftTarget,
} from '../db/partDrafts';
import { findLiveRecord } from '../db/readRecords';
import { hasChangedFields } from '../domain/forms/changedFields';
import type { PartFormValues } from '../domain/forms/partForm';
import type { Part } from '../domain/records';
import { useDatabase } from './useDatabase';
import { useDatabaseAction } from './useDatabaseAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useDebouncedCallback } from './useDebouncedCallback';

const DRAFT_LIST_KEY = ['partDrafts'];
const DRAFT_SAVE_DELAY_MS = 300;

export function useResumablePartDrafts() {
  return useDatabaseQuery(DRAFT_LIST_KEY, listResumablePartDrafts);
}

/** Reads what a part form opens with: its draft, and the part to edit or duplicate. */
export function usePartFormSource(target: PartDraftTarget, sourcePartId: string | null) {
  return useDatabaseQuery(['partFormSource', target, sourcePartId], async (reader) => ({
    draft: await findPartDraft(reader, target),
    sourcePart: await findLiveRecord(reader, 'part', sourcePartId),
  }));
}

/** Stores the form's values shortly after each edit. */
export function usePartDraftAutosave<Output>(
  form: UseFormReturn<PartFormValues, unknown, Output>,
  projectId: string,
  initialPart: Part | null,
) {
  const target = { projectId, partId: initialPart?.id ?? null };
  const database = useDatabase();
  const queryClient = useQueryClient();
  const deleteDraft = useDatabaseAction(deletePartDraft);

  const { scheduleCall, cancelCall } = useDebouncedCallback(() => {
    const formValues = form.getValues();
    const isEdited = hasChangedFields<object>(form.formState.defaultValues ?? {}, formValues);
    database
      .write((transaction) =>
        isEdited
          ? savePartDraft(transaction, { ...target, initialPart, formValues })
          : deletePartDraft(transaction, target),
      )
      // The values are still in the form, and Save reports a storage failure to the builder.
      .catch((error: unknown) => console.warn(`Saving the part draft of projectId ${projectId} failed`, error));
  }, DRAFT_SAVE_DELAY_MS);

  useEffect(() => form.subscribe({ formState: { values: true }, callback: scheduleCall }), [form, scheduleCall]);
  // Draft writes change no record, so no commit listener reloads the list of drafts.
  useEffect(() => () => void queryClient.invalidateQueries({ queryKey: DRAFT_LIST_KEY }), [queryClient]);

  return {
    scheduleAutosave: scheduleCall,
    cancelAutosave: cancelCall,
    discardDraft: () => {
      cancelCall();
      void deleteDraft(target);
    },
  };
}
