import type { SystemSearch, SystemSearchItem } from '../../src/services/systemSearch';

export class FakeSystemSearch implements SystemSearch {
  items: SystemSearchItem[] = [];

  replaceItems = jest.fn(async (items: SystemSearchItem[]) => {
    this.items = items;
  });
}
