import type { HomeWidget } from '../homeWidget';
import type { LinkSource } from '../linkSource';
import type { SystemSearch } from '../systemSearch';

export interface SystemServices {
  homeWidget: HomeWidget;
  systemSearch: SystemSearch;
  /** Taps on the items of `systemSearch`. */
  systemSearchLinks: LinkSource;
}
