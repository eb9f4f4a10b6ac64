import { randomUUID } from 'node:crypto';

import { FakeDatePicker } from './fakes/FakeDatePicker';
import type { TestDatabase } from './testDatabase';
import type { Services } from '../src/services/services';

export function createFakeServices({ connection, clock }: TestDatabase) {
  return {
    openConnection: async () => connection,
    clock,
    generateId: randomUUID,
    locale: { languageTag: 'en-US', regionCode: 'US', decimalSeparator: '.', currency: 'USD', usesUsUnits: true },
    haptics: { signalSuccess: jest.fn(), signalError: jest.fn() },
    openSystemSettings: jest.fn(async () => {}),
    DatePicker: FakeDatePicker,
  } satisfies Services;
}
