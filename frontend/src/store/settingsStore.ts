import { create } from 'zustand';

import type { Settings } from '../domain/settings';

/** The committed settings. Null only until the database has opened. */
const useSettingsStore = create<{ settings: Settings | null }>(() => ({ settings: null }));

export function publishSettings(settings: Settings): void {
  useSettingsStore.setState({ settings });
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useSettingsStore(({ settings }) => {
    if (!settings) throw new Error(`Setting ${key} was read before publishSettings was called`);
    return settings[key];
  });
}
