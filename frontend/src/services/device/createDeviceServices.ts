import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';

import { systemClock } from '../clock';
import type { Services } from '../services';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceHaptics } from './deviceHaptics';
import { readDeviceLocale } from './deviceLocale';
import { createDeviceImportServices } from './groups/importServices';
import { createDevicePhotoServices } from './groups/photoServices';
import { createDevicePrintServices } from './groups/printServices';
import { createDeviceProServices } from './groups/proServices';
import { createDeviceReminderServices } from './groups/reminderServices';
import { createDeviceSyncServices } from './groups/syncServices';
import { createDeviceSystemServices } from './groups/systemServices';
import { openSqliteConnection } from './sqliteConnection';

/** `storageName` names the database and the other stored data, so that separate data sets can share a device. */
export function createDeviceServices(storageName = 'fendertag'): Services {
  return {
    openConnection: () => openSqliteConnection(`${storageName}.db`),
    clock: systemClock,
    generateId: randomUUID,
    locale: readDeviceLocale(),
    haptics: deviceHaptics,
    openSystemSettings: openSettings,
    DatePicker: DeviceDatePicker,
    ...createDevicePhotoServices(storageName),
    ...createDeviceProServices(storageName),
    ...createDevicePrintServices(storageName),
    ...createDeviceReminderServices(storageName),
    ...createDeviceImportServices(storageName),
    ...createDeviceSyncServices(storageName),
    ...createDeviceSystemServices(storageName),
  };
}
