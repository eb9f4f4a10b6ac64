import { EventEmitter } from 'expo';
import * as QuickActions from 'expo-quick-actions';

import { createShortcutSearch } from './shortcutSearch';
import { createSpotlightSearch } from './spotlightSearch';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'fendertag://project/rambler', title: 'Red Rambler', subtitle: null, params: null },
  setItems: jest.fn(),
  addListener: jest.fn(),
}));

const RAMBLER = { url: 'fendertag://project/rambler', title: 'Red Rambler', subtitle: 'Car', isActive: true };
const SKIFF = { url: 'fendertag://project/skiff', title: 'Skiff', subtitle: 'Boat', isActive: false };

class FakeSpotlightModule extends EventEmitter {
  items = [];
  openedUrl = null;

  async replaceItems(items) {
    this.items = [];
    await Promise.resolve();
    this.items.push(...items);
  }

  async takeOpenedUrl() {
    return this.openedUrl;
  }

  tapItem(url) {
    this.openedUrl = url;
    this.emit('onItemOpened');
  }
}

describe('Spotlight', () => {
  test('indexes every project', async () => {
    const spotlight = new FakeSpotlightModule();

    await createSpotlightSearch(spotlight).replaceItems([RAMBLER, SKIFF]);

    expect(spotlight.items).toEqual([
      { url: 'fendertag://project/rambler', title: 'Red Rambler', subtitle: 'Car' },
      { url: 'fendertag://project/skiff', title: 'Skiff', subtitle: 'Boat' },
    ]);
  });

  test('keeps only the items of the last of two overlapping replacements', async () => {
    const spotlight = new FakeSpotlightModule();
    const search = createSpotlightSearch(spotlight);

    await Promise.all([search.replaceItems([RAMBLER]), search.replaceItems([SKIFF])]);

    expect(spotlight.items.map(({ title }) => title)).toEqual(['Skiff']);
  });

  test('returns the tap that launched the app', async () => {
    const spotlight = new FakeSpotlightModule();
    spotlight.tapItem(SKIFF.url);

    expect(await createSpotlightSearch(spotlight).getInitialUrl()).toBe('fendertag://project/skiff');
  });

  test('reports a tap while the app runs', async () => {
    const spotlight = new FakeSpotlightModule();
    const reportedUrl = new Promise((resolve) => createSpotlightSearch(spotlight).subscribe(resolve));

    spotlight.tapItem(SKIFF.url);

    expect(await reportedUrl).toBe('fendertag://project/skiff');
  });
});

describe('the Android shortcut', () => {
  test('leads to the active project', async () => {
    await createShortcutSearch().replaceItems([SKIFF, RAMBLER]);

    expect(QuickActions.setItems).toHaveBeenLastCalledWith([
      { id: 'fendertag://project/rambler', title: 'Red Rambler', icon: 'ic_launcher' },
    ]);
  });

  test('is removed when no project is active', async () => {
    await createShortcutSearch().replaceItems([SKIFF]);

    expect(QuickActions.setItems).toHaveBeenLastCalledWith([]);
  });

  test('returns the tap that launched the app only once', async () => {
    const search = createShortcutSearch();

    expect([await search.getInitialUrl(), await search.getInitialUrl()]).toEqual(['fendertag://project/rambler', null]);
  });

  test('reports a tap while the app runs', () => {
    const listener = jest.fn();
    createShortcutSearch().subscribe(listener);

    QuickActions.addListener.mock.lastCall[0]({ id: SKIFF.url, title: 'Skiff' });

    expect(listener).toHaveBeenCalledWith('fendertag://project/skiff');
  });
});
