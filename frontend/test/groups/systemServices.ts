import { FakeHomeWidget } from '../fakes/FakeHomeWidget';
import { FakeLinkSource } from '../fakes/FakeLinkSource';
import { FakeSystemSearch } from '../fakes/FakeSystemSearch';
import type { TestDatabase } from '../testDatabase';

export function createFakeSystemServices(_database: TestDatabase) {
  return {
    homeWidget: new FakeHomeWidget(),
    systemSearch: new FakeSystemSearch(),
    systemSearchLinks: new FakeLinkSource(),
  };
}
