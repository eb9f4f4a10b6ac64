import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';

import { systemClock } from '../clock';
import type { Services } from '../services';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceHaptics } from './deviceHaptics';
import { readDeviceLocale } from './deviceLocale';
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
  };
}
