import * as QuickActions from 'expo-quick-actions';

import type { LinkSource } from '../linkSource';
import type { SystemSearch } from '../systemSearch';

const APP_ICON_RESOURCE = 'ic_launcher';

/** Publishes the active project as an Android dynamic shortcut whose id is the project's URL. */
export function createShortcutSearch(): SystemSearch & LinkSource {
  let initialUrl = QuickActions.initial?.id ?? null;
  return {
    replaceItems: (items) =>
      QuickActions.setItems(
        items.filter((item) => item.isActive).map(({ url, title }) => ({ id: url, title, icon: APP_ICON_RESOURCE })),
      ),

    // `initial` lasts as long as the process, in which Android can recreate the activity and so remount the app.
    async getInitialUrl() {
      const url = initialUrl;
      initialUrl = null;
      return url;
    },

    subscribe(listener) {
      const subscription = QuickActions.addListener((action) => listener(action.id));
      return () => subscription.remove();
    },
  };
}
