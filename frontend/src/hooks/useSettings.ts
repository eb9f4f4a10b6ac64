import { readSettings, updateSettings } from '../db/settings';
import type { Settings } from '../domain/settings';
import { publishSettings } from '../store/settingsStore';
import { useDatabaseAction } from './useDatabaseAction';
import { useServices } from './useServices';

export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const { locale } = useServices();
  const saveSettings = useDatabaseAction(async (transaction, changes: Partial<Settings>) => {
    await updateSettings(transaction, changes);
    return readSettings(transaction, locale);
  });
  return async (changes) => {
    const result = await saveSettings(changes);
    if (result.ok) publishSettings(result.value);
  };
}
