import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Reader } from '../db/database';
import { toggleItem } from '../domain/collections';
import { useDatabase } from './useDatabase';
import { useErrorReporter } from './useErrorReporter';

/** The records selected in a list. `selectedIds` is null outside selection mode, which Back leaves. */
export function useSelection() {
  const database = useDatabase();
  const reportError = useErrorReporter();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  usePreventRemove(useIsFocused() && selectedIds !== null, () => setSelectedIds(null));

  async function selectAll(listIds: (reader: Reader) => Promise<string[]>) {
    try {
      setSelectedIds(await database.read(listIds));
    } catch (error) {
      reportError(error, 'They couldn’t be selected. Try again.');
    }
  }

  return {
    selectedIds,
    startSelection: () => setSelectedIds([]),
    endSelection: useCallback(() => setSelectedIds(null), []),
    toggleId: useCallback((id: string) => setSelectedIds((ids) => toggleItem(ids ?? [], id)), []),
    selectAll,
  };
}
