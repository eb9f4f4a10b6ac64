import { Mutex } from 'async-mutex';

import type { SpotlightModule } from '../../../modules/spotlight';
import type { LinkSource } from '../linkSource';
import type { SystemSearch } from '../systemSearch';

export function createSpotlightSearch(spotlight: SpotlightModule): SystemSearch & LinkSource {
  // The native replacement is a deletion and an insertion, so overlapping calls could leave a deleted item indexed.
  const mutex = new Mutex();
  return {
    replaceItems: (items) =>
      mutex.runExclusive(() =>
        spotlight.replaceItems(items.map(({ url, title, subtitle }) => ({ url, title, subtitle }))),
      ),

    getInitialUrl: () => spotlight.takeOpenedUrl(),

    subscribe(listener) {
      const subscription = spotlight.addListener('onItemOpened', async () => {
        const url = await spotlight.takeOpenedUrl();
        if (url) listener(url);
      });
      return () => subscription.remove();
    },
  };
}
