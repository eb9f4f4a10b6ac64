import type { LinkSource } from '@fendertag/frontend/src/services/linkSource';

import { previewParams } from './previewUrl';

/** `link=fendertag://active` starts the preview as that link starts the app. */
export const browserAppLinks: LinkSource = {
  getInitialUrl: async () => previewParams.get('link'),
  subscribe: () => () => {},
};
