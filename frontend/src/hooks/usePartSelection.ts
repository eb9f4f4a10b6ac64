import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { listMatchingPartIds, type PartListQuery } from '../db/partList';
import { toggleItem } from '../domain/collections';
import { useDatabase } from './useDatabase';
import { useErrorReporter } from './useErrorReporter';

/** The parts selected for a bulk edit. `selectedIds` is null outside selection mode, which Back leaves. */
export function usePartSelection() {
  const database = useDatabase();
  const reportError = useErrorReporter();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  usePreventRemove(selectedIds !== null, () => setSelectedIds(null));

  async function selectMatchingParts(query: PartListQuery) {
    try {
      setSelectedIds(await database.read((reader) => listMatchingPartIds(reader, query)));
    } catch (error) {
      reportError(error, 'The parts couldn’t be selected. Try again.');
    }
  }

  return {
    selectedIds,
    startSelection: () => setSelectedIds([]),
    endSelection: useCallback(() => setSelectedIds(null), []),
    togglePart: useCallback((partId: string) => setSelectedIds((ids) => toggleItem(ids ?? [], partId)), []),
    selectMatchingParts,
  };
}
