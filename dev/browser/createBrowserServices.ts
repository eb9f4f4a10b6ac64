import { systemClock } from '@fendertag/frontend/src/services/clock';
import { readDeviceLocale } from '@fendertag/frontend/src/services/device/deviceLocale';
import { openSqliteConnection } from '@fendertag/frontend/src/services/device/sqliteConnection';
import type { Services } from '@fendertag/frontend/src/services/services';

import { getStorageName } from '../scenarios/scenario';
import { withScenario } from '../scenarios/withScenario';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserImportServices } from './groups/importServices';
import { createBrowserPhotoServices } from './groups/photoServices';
import { createBrowserPrintServices } from './groups/printServices';
import { createBrowserProServices } from './groups/proServices';
import { createBrowserReminderServices } from './groups/reminderServices';
import { createBrowserSyncServices } from './groups/syncServices';
import { createBrowserSystemServices } from './groups/systemServices';
import { previewParams, readScenario, readSettingOverrides } from './previewUrl';
import { traceConnection } from './traceConnection';

export function createBrowserServices(): Services {
  const scenario = readScenario();
  const storageName = getStorageName(scenario);

  async function openConnection() {
    const connection = await openSqliteConnection(`${storageName}.db`);
    return previewParams.has('traceSql') ? traceConnection(connection) : connection;
  }

  const services: Services = {
    openConnection,
    clock: systemClock,
    generateId: () => crypto.randomUUID(),
    locale: readDeviceLocale(),
    haptics: { signalSuccess() {}, signalError() {} },
    openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
    DatePicker: BrowserDatePicker,
    ...createBrowserPhotoServices(storageName),
    ...createBrowserProServices(storageName),
    ...createBrowserPrintServices(storageName),
    ...createBrowserReminderServices(storageName),
    ...createBrowserImportServices(storageName),
    ...createBrowserSyncServices(storageName),
    ...createBrowserSystemServices(storageName),
  };
  return withScenario(services, scenario, readSettingOverrides());
}
