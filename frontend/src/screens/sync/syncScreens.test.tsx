import { screen, waitFor } from '@testing-library/react-native';

import { changeAppState } from '../../../test/appState';
import { insertPart, insertProject } from '../../../test/factories';
import { FakeCloudMirror } from '../../../test/fakes/FakeCloudMirror';
import { createFakeFileStore } from '../../../test/fakes/fakeFileStore';
import { scanQrCode } from '../../../test/fakes/FakeQrScanner';
import { fillField, openProject, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTestDevice } from '../../../test/sync/testDevice';
import { TestServer, TOKEN } from '../../../test/sync/TestServer';
import { createRecord } from '../../db/saveRecords';
import { isSyncEnabled } from '../../db/syncState';
import { formatPairingCode } from '../../domain/pairingCode';

let server, phone, tablet, project, part;

beforeEach(async () => {
  server = new TestServer();
  phone = await createTestDevice(server);
  tablet = await createTestDevice(server);
  project = await insertProject(tablet.database);
  part = await insertPart(tablet.database, project.id);
  await tablet.syncRecords();
});

async function connectPhone() {
  await phone.database.write((transaction) => isSyncEnabled.write(transaction, true));
  await phone.syncRecords();
}

async function openSettings(serviceOverrides = {}) {
  const services = await renderApp(phone.database, { ...phone.services, ...serviceOverrides });
  await pressControl('tab', 'Settings');
  return services;
}

async function changePartOnTablet(changes) {
  await tablet.updateRecord('part', part.id, changes);
  await tablet.syncRecords();
}

describe('the Sync switch', () => {
  test('syncs and shows the time', async () => {
    await openSettings();
    await pressControl('switch', 'Sync');
    expect(await screen.findByText(/^Last synced Jan 7, 2027, 12:00/)).toBeOnTheScreen();
  });

  test('opens the Pro screen on the free tier', async () => {
    phone = await createTestDevice(server, { tier: 'free' });
    await openSettings();
    await pressControl('switch', /^Sync/);
    expect(await screen.findByRole('heading', { name: 'Fendertag Pro' })).toBeOnTheScreen();
    expect(phone.network.requestedRoutes).toEqual([]);
  });

  test('is replaced by a note in a build without a server', async () => {
    await openSettings({ syncBaseUrl: null });
    expect(screen.getByText('This build of the app has no sync server.')).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'Sync' })).toBeNull();
  });
});

describe('with sync on', () => {
  beforeEach(connectPhone);

  test('counts pending changes until the network returns', async () => {
    await phone.updateRecord('part', part.id, { name: 'Starter' });
    phone.network.isOnline = false;
    const { networkMonitor } = await openSettings();
    await screen.findByText('Sync pending · 1 change');

    phone.network.isOnline = true;
    networkMonitor.reportConnection();

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  test('shows a pulled change in the open screen on foreground', async () => {
    await renderApp(phone.database, phone.services);
    await openProject();
    await changePartOnTablet({ name: 'Starter' });

    await changeAppState('active');

    expect(await screen.findByRole('button', { name: /^Starter/ })).toBeOnTheScreen();
  });

  test('pushes a form edit together with a change that was pulled while typing', async () => {
    await renderApp(phone.database, phone.services);
    await openProject();
    await pressButton(/^Alternator/);
    await pressButton('Edit');
    await fillField('Name', 'Typed name');
    await changePartOnTablet({ supplier: 'Swap meet' });
    await changeAppState('active');
    await waitFor(async () => expect((await phone.findRecord('part', part.id)).supplier).toBe('Swap meet'));

    await pressButton('Save');

    const expectedParts = [{ data: { name: 'Typed name', supplier: 'Swap meet' } }];
    await waitFor(async () => expect(await server.listRecords('part')).toMatchObject(expectedParts));
  });

  test('schedules a pulled reminder on "Sync now"', async () => {
    const { notifier } = await openSettings();
    notifier.permission = 'granted';
    await pressButton(/Up to date/);
    const fields = {
      projectId: project.id,
      title: 'Retorque',
      fireAt: '2027-02-01T09:00:00.000Z',
      partId: null,
      taskId: null,
    };
    await tablet.database.write((transaction) => createRecord(transaction, 'reminder', fields));
    await tablet.syncRecords();

    await pressButton('Sync now');

    await waitFor(() => expect(notifier.pendingNotifications).toMatchObject([{ title: 'Retorque' }]));
  });

  test('reconnects with a new code after a 403', async () => {
    await server.deleteSpace();
    await openSettings();
    await pressButton(/Sync stopped/);

    await pressButton(/Start with a new code/);
    await pressButton('Start syncing');

    expect(await screen.findByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
  });

  test('lists a record that was set aside', async () => {
    await phone.updateRecord('part', part.id, { notes: 'x'.repeat(70_000) });
    await openSettings();

    await pressButton(/Synced, except 1 record/);
    await pressButton(/1 record couldn’t sync/);

    expect(await screen.findByText('Alternator')).toBeOnTheScreen();
  });

  test('deletes the synced data after a confirmation', async () => {
    await openSettings();
    await pressButton(/Up to date/);

    await pressButton(/Delete my synced data/);
    await pressButton('Delete synced data');

    await screen.findByText('Sync is off');
    expect((await server.getSpace()).isRevoked).toBe(true);
  });

  test('restores a part whose build was deleted elsewhere into another build', async () => {
    const targetProject = await insertProject(phone.database, { name: 'Shop truck' });
    const orphan = await insertPart(phone.database, project.id, { name: 'Fuel pump' });
    await tablet.deletePermanently('project', project.id);
    await tablet.syncRecords();
    await openSettings();
    await pressButton(/^Trash/);

    await pressButton(/Fuel pump/);
    await pressButton('Restore');
    await pressControl('radio', 'Shop truck');

    await screen.findByText('Part restored');
    expect((await phone.findRecord('part', orphan.id)).projectId).toBe(targetProject.id);
  });
});

test('pauses sync when Pro has lapsed', async () => {
  phone = await createTestDevice(server, { tier: 'free' });
  await phone.database.write((transaction) => isSyncEnabled.write(transaction, true));
  await openSettings();
  await screen.findByText('Sync paused');
  expect(phone.network.requestedRoutes).toEqual([]);
});

describe('Join', () => {
  beforeEach(async () => {
    phone.secretStore.secrets.clear();
    await openSettings();
    await pressButton(/^Join/);
  });

  test('joins with a scanned code only after the confirmation', async () => {
    await pressButton('Scan its code');
    await scanQrCode(formatPairingCode(TOKEN));
    expect(phone.network.requestedRoutes).toEqual([]);

    await pressButton('Join and combine');

    await screen.findByRole('heading', { name: 'Up to date' });
    expect(await phone.findRecord('part', part.id)).toEqual(part);
  });

  test('explains a typo under the field', async () => {
    await fillField('Pairing code', formatPairingCode(TOKEN).replace('0', '1'));
    await pressButton('Join');
    expect(await screen.findByText('This code has a typo. Check it against your other device.')).toBeOnTheScreen();
  });
});

test('resumes iCloud with a changed account only after the confirmation', async () => {
  const cloudMirror = new FakeCloudMirror(createFakeFileStore(), phone.fileStore);
  await openSettings({ syncBaseUrl: null, cloudMirror });
  await pressControl('switch', 'Sync');
  await pressButton(/Copied to iCloud/);
  cloudMirror.container = createFakeFileStore();
  await changeAppState('active');

  await pressButton('Resume with this iCloud account');
  expect(cloudMirror.container.files.size).toBe(0);
  await pressButton('Resume');

  await screen.findByRole('heading', { name: 'Copied to iCloud' });
  expect(cloudMirror.container.files.size).toBe(1);
});
