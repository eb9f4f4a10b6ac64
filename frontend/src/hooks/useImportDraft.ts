import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { SpreadsheetPart } from '../domain/spreadsheetPart';
import { assignColumnField, type ColumnField } from '../importExport/csv/columnFields';
import type { FileFormat } from '../importExport/csv/fileFormat';
import { createImportDraft, planImport, type RowCorrection } from '../importExport/csv/planImport';
import type { Table } from '../importExport/csv/readTable';
import { useSetting } from '../store/settingsStore';
import { useFormController } from './useFormController';
import { useServices } from './useServices';

/** Holds the builder's choices about `table`, and the plan that follows from them. */
export function useImportDraft(table: Table, existingParts: SpreadsheetPart[]) {
  const { clock, locale } = useServices();
  const currency = useSetting('currency');
  const weightUnit = useSetting('weightUnit');
  const [draft, setDraft] = useState(() => createImportDraft(table));
  // The corrections are typed text, so they are form values and leaving the screen asks first.
  const form = useForm<{ corrections: RowCorrection[] }>({ defaultValues: { corrections: [] } });
  const corrections = useWatch({ control: form.control, name: 'corrections' });
  const controller = useFormController(form);

  const plan = useMemo(() => {
    const context = {
      currency,
      weightUnit,
      decimalSeparator: locale.decimalSeparator,
      now: clock.getNow(),
      existingParts,
    };
    return planImport(draft, corrections, context);
  }, [draft, corrections, currency, weightUnit, locale, clock, existingParts]);

  return {
    draft,
    plan,
    controller,
    chooseHeaderRow: (headerIndex: number) => setDraft(createImportDraft({ ...table, headerIndex })),
    mapColumn: (columnIndex: number, field: ColumnField) =>
      setDraft({ ...draft, columns: assignColumnField(draft.columns, columnIndex, field) }),
    answerQuestion: (answer: Partial<FileFormat>) => setDraft({ ...draft, answers: { ...draft.answers, ...answer } }),
    setSkipsDuplicates: (skipsDuplicates: boolean) => setDraft({ ...draft, skipsDuplicates }),
    correctRow: (correction: RowCorrection) =>
      form.setValue('corrections', [...corrections, correction], { shouldDirty: true }),
  };
}

export type ImportDraftState = ReturnType<typeof useImportDraft>;
