import { spotlightModule } from '../../../modules/spotlight';
import { createShortcutSearch } from './shortcutSearch';
import { createSpotlightSearch } from './spotlightSearch';

export const deviceSystemSearch = spotlightModule ? createSpotlightSearch(spotlightModule) : createShortcutSearch();
