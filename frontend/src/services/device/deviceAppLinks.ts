import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import type { LinkSource } from '../linkSource';

/** expo-linking stores the latest URL. Clearing it stops a remounted navigator from opening it again. */
export const deviceAppLinks: LinkSource = {
  async getInitialUrl() {
    const url = getLinkingURL();
    clearInitialURL();
    return url;
  },

  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => {
      clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },
};
