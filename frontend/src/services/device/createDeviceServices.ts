import { getRandomValues, randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';

import { systemClock } from '../clock';
import type { Services } from '../services';
import { deviceAppLinks } from './deviceAppLinks';
import { createDeviceArchiver } from './deviceArchiver';
import { deviceBilling } from './deviceBilling';
import { deviceCloudMirror } from './deviceCloudMirror';
import { DeviceDatePicker } from './DeviceDatePicker';
import { createDeviceDocumentPicker } from './deviceDocumentPicker';
import { createDeviceFileImage } from './deviceFileImage';
import { createDeviceFileStore } from './deviceFileStore';
import { deviceFileTransfer } from './deviceFileTransfer';
import { deviceHaptics } from './deviceHaptics';
import { deviceImageDecoder } from './deviceImageDecoder';
import { deviceKeepAwake } from './deviceKeepAwake';
import { readDeviceLocale } from './deviceLocale';
import { deviceNetworkMonitor } from './deviceNetworkMonitor';
import { createDeviceNotifier } from './deviceNotifier';
import { DevicePdfViewer } from './DevicePdfViewer';
import { devicePhotoSource } from './devicePhotoSource';
import { devicePrinter } from './devicePrinter';
import { deviceQrScanner } from './deviceQrScanner';
import { createDeviceSecretStore } from './deviceSecretStore';
import { createDeviceSharer } from './deviceSharer';
import { createDeviceSpeechRecognizer } from './deviceSpeechRecognizer';
import { deviceSystemSearch } from './deviceSystemSearch';
import { openSqliteConnection } from './sqliteConnection';
import { deviceHomeWidget } from './widget/deviceHomeWidget';

/** `storageName` names the database and the other stored data, so that separate data sets can share a device. */
export function createDeviceServices(storageName = 'fendertag'): Services {
  const fileStore = createDeviceFileStore(storageName);
  const locale = readDeviceLocale();
  return {
    openConnection: () => openSqliteConnection(`${storageName}.db`),
    clock: systemClock,
    generateId: randomUUID,
    locale,
    haptics: deviceHaptics,
    openSystemSettings: openSettings,
    DatePicker: DeviceDatePicker,

    fileStore,
    sharer: createDeviceSharer(fileStore),
    imageDecoder: deviceImageDecoder,
    photoSource: devicePhotoSource,
    FileImage: createDeviceFileImage(fileStore),

    printer: devicePrinter,
    PdfViewer: DevicePdfViewer,
    qrScanner: deviceQrScanner,

    documentPicker: createDeviceDocumentPicker(fileStore),
    archiver: createDeviceArchiver(fileStore),

    billing: deviceBilling,
    keepAwake: deviceKeepAwake,
    speechRecognizer: createDeviceSpeechRecognizer(locale.languageTag),

    notifier: createDeviceNotifier(),
    appLinks: deviceAppLinks,

    homeWidget: deviceHomeWidget,
    systemSearch: deviceSystemSearch,
    systemSearchLinks: deviceSystemSearch,

    syncBaseUrl: process.env.EXPO_PUBLIC_SYNC_URL || null,
    cloudMirror: deviceCloudMirror,
    secretStore: createDeviceSecretStore(storageName),
    fileTransfer: deviceFileTransfer,
    networkMonitor: deviceNetworkMonitor,
    generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  };
}
