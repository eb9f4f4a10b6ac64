import { screen, waitFor } from '@testing-library/react-native';

import { insertPart, insertProject } from '../../test/factories';
import { fillField, openProject, pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { createTestDatabase } from '../../test/testDatabase';

async function openRambler(serviceOverrides = {}) {
  const database = await createTestDatabase();
  const project = await insertProject(database, { year: 1965, make: 'Rambler', vin: 'J123456' });
  await insertPart(database, project.id, { status: 'installed', priceCents: 12_000 });
  const services = await renderApp(database, serviceOverrides);
  await openProject();
  return { ...services, url: `fendertag://project/${project.id}` };
}

test('opening a project publishes it as the active one, without its VIN or cost', async () => {
  const { homeWidget, systemSearch, url } = await openRambler();

  const expectedLink = { url, title: 'Red Rambler', subtitle: '1965 Rambler' };
  await waitFor(() => expect(systemSearch.items).toEqual([{ ...expectedLink, isActive: true }]));
  expect(homeWidget.content).toStrictEqual({
    ...expectedLink,
    progress: {
      installedPercent: 100,
      partsText: '1 part · 100% installed',
      milestoneTitle: 'No milestone',
      milestoneDetail: 'Set one on the Board',
    },
  });
});

test('adding a part updates the widget and leaves system search alone', async () => {
  const { homeWidget, systemSearch } = await openRambler();
  await pressButton('Add part');
  await fillField('Name', 'Radiator');
  systemSearch.replaceItems.mockClear();

  await pressButton('Save');

  await waitFor(() => expect(homeWidget.content.progress.partsText).toBe('2 parts · 50% installed'));
  expect(systemSearch.replaceItems).not.toHaveBeenCalled();
});

test('renaming a project updates the widget and system search', async () => {
  const { homeWidget, systemSearch } = await openRambler();
  await pressButton('Project menu');
  await pressButton('Edit');
  await fillField('Name', 'Blue Rambler');

  await pressButton('Save');

  await waitFor(() => expect(homeWidget.content.title).toBe('Blue Rambler'));
  expect(systemSearch.items).toMatchObject([{ title: 'Blue Rambler' }]);
});

test('deleting the active project empties the widget and system search', async () => {
  const { homeWidget, systemSearch } = await openRambler();
  await pressButton('Project menu');
  await pressButton('Delete');

  await pressButton('Delete build');

  await waitFor(() => expect(systemSearch.items).toEqual([]));
  expect(homeWidget.content.title).toBe('No active build');
});

test('a failed widget update leaves the app usable', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});

  await openRambler({ homeWidget: { update: () => Promise.reject(new Error('App group is missing')) } });

  expect(await screen.findByText('Alternator')).toBeOnTheScreen();
  warn.mockRestore();
});
