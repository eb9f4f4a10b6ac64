import { randomUUID } from 'node:crypto';

import type { Services } from '../src/services/services';
import { FakeDatePicker } from './fakes/FakeDatePicker';
import { createFakeImportServices } from './groups/importServices';
import { createFakePhotoServices } from './groups/photoServices';
import { createFakePrintServices } from './groups/printServices';
import { createFakeProServices } from './groups/proServices';
import { createFakeReminderServices } from './groups/reminderServices';
import { createFakeSyncServices } from './groups/syncServices';
import { createFakeSystemServices } from './groups/systemServices';
import type { TestDatabase } from './testDatabase';

export function createFakeServices(database: TestDatabase) {
  const { connection, clock } = database;
  return {
    openConnection: async () => connection,
    clock,
    generateId: randomUUID,
    locale: { languageTag: 'en-US', regionCode: 'US', decimalSeparator: '.', currency: 'USD', usesUsUnits: true },
    haptics: { signalSuccess: jest.fn(), signalError: jest.fn() },
    openSystemSettings: jest.fn(async () => {}),
    DatePicker: FakeDatePicker,
    ...createFakePhotoServices(database),
    ...createFakeProServices(database),
    ...createFakePrintServices(database),
    ...createFakeReminderServices(database),
    ...createFakeImportServices(database),
    ...createFakeSyncServices(database),
    ...createFakeSystemServices(database),
  } satisfies Services;
}
