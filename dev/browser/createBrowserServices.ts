import { systemClock } from '@fendertag/frontend/src/services/clock';
import { readDeviceLocale } from '@fendertag/frontend/src/services/device/deviceLocale';
import { openSqliteConnection } from '@fendertag/frontend/src/services/device/sqliteConnection';
import type { Services } from '@fendertag/frontend/src/services/services';

import { FakeBilling } from '../billing/FakeBilling';
import { getStorageName } from '../scenarios/scenario';
import { withScenario } from '../scenarios/withScenario';
import { browserAppLinks } from './browserAppLinks';
import { createBrowserArchiver } from './browserArchiver';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserDocumentPicker } from './browserDocumentPicker';
import { createBrowserFileImage } from './browserFileImage';
import { createBrowserFileStore } from './browserFileStore';
import { createBrowserImageDecoder } from './browserImageDecoder';
import { browserNetworkMonitor } from './browserNetworkMonitor';
import { createBrowserNotifier } from './browserNotifier';
import { createBrowserPdfViewer } from './browserPdfViewer';
import { browserPhotoSource } from './browserPhotoSource';
import { createBrowserPrinter } from './browserPrinter';
import { browserQrScanner } from './browserQrScanner';
import { createBrowserSecretStore } from './browserSecretStore';
import { createBrowserSharer } from './browserSharer';
import { createBufferedFileTransfer } from './bufferedFileTransfer';
import { readScenario, previewParams, readSettingOverrides } from './previewUrl';
import { readSyncBaseUrl } from './readSyncBaseUrl';
import { createScriptedSpeechRecognizer } from './scriptedSpeechRecognizer';
import { traceConnection } from './traceConnection';

export function createBrowserServices(): Services {
  const scenario = readScenario();
  const storageName = getStorageName(scenario);
  const fileStore = createBrowserFileStore(storageName);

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

    fileStore,
    sharer: createBrowserSharer(fileStore),
    imageDecoder: createBrowserImageDecoder(fileStore),
    photoSource: browserPhotoSource,
    FileImage: createBrowserFileImage(fileStore),

    printer: createBrowserPrinter(fileStore),
    PdfViewer: createBrowserPdfViewer(fileStore),
    qrScanner: browserQrScanner,

    documentPicker: createBrowserDocumentPicker(fileStore),
    archiver: createBrowserArchiver(fileStore),

    billing: new FakeBilling(scenario, localStorage, systemClock),
    keepAwake: { activate() {}, deactivate() {} },
    speechRecognizer: createScriptedSpeechRecognizer(),

    notifier: createBrowserNotifier(),
    appLinks: browserAppLinks,

    // A browser has no home screen and no system search.
    homeWidget: { update: async () => {} },
    systemSearch: { replaceItems: async () => {} },
    systemSearchLinks: { getInitialUrl: async () => null, subscribe: () => () => {} },

    syncBaseUrl: readSyncBaseUrl(),
    cloudMirror: null,
    secretStore: createBrowserSecretStore(storageName),
    fileTransfer: createBufferedFileTransfer(createBrowserFileStore(storageName)),
    networkMonitor: browserNetworkMonitor,
    generateRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  };
  return withScenario(services, scenario, readSettingOverrides());
}
