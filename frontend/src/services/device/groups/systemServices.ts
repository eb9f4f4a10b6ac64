import type { SystemServices } from '../../groups/systemServices';
import { deviceSystemSearch } from '../deviceSystemSearch';
import { deviceHomeWidget } from '../widget/deviceHomeWidget';

export function createDeviceSystemServices(_storageName: string): SystemServices {
  return { homeWidget: deviceHomeWidget, systemSearch: deviceSystemSearch, systemSearchLinks: deviceSystemSearch };
}
