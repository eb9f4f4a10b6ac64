import type { SystemServices } from '@fendertag/frontend/src/services/groups/systemServices';

export function createBrowserSystemServices(_storageName: string): SystemServices {
  return {
    // A browser has no home screen and no system search.
    homeWidget: { update: async () => {} },
    systemSearch: { replaceItems: async () => {} },
    systemSearchLinks: { getInitialUrl: async () => null, subscribe: () => () => {} },
  };
}
