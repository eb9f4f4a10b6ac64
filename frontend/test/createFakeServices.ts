import { randomBytes, randomUUID } from 'node:crypto';

import { createBrowserArchiver } from '../../dev/browser/browserArchiver';
import type { Services } from '../src/services/services';
import { createBillingStub } from './fakes/createBillingStub';
import { FakeDatePicker } from './fakes/FakeDatePicker';
import { FakeDocumentPicker } from './fakes/FakeDocumentPicker';
import { createFakeFileImage } from './fakes/fakeFileImage';
import { getFakeFileStore } from './fakes/fakeFileStore';
import { FakeHomeWidget } from './fakes/FakeHomeWidget';
import { createFakeImageDecoder } from './fakes/fakeImageDecoder';
import { FakeKeepAwake } from './fakes/FakeKeepAwake';
import { FakeLinkSource } from './fakes/FakeLinkSource';
import { FakeNetworkMonitor } from './fakes/FakeNetworkMonitor';
import { FakeNotifier } from './fakes/FakeNotifier';
import { FakePdfViewer } from './fakes/FakePdfViewer';
import { FakePhotoSource } from './fakes/FakePhotoSource';
import { FakePrinter } from './fakes/FakePrinter';
import { FakeQrScanner } from './fakes/FakeQrScanner';
import { FakeSecretStore } from './fakes/FakeSecretStore';
import { FakeSharer } from './fakes/FakeSharer';
import { FakeSpeechRecognizer } from './fakes/FakeSpeechRecognizer';
import { FakeSystemSearch } from './fakes/FakeSystemSearch';
import type { TestDatabase } from './testDatabase';

export function createFakeServices(database: TestDatabase) {
  const { connection, clock } = database;
  const fileStore = getFakeFileStore(database);
  return {
    openConnection: async () => connection,
    clock,
    generateId: randomUUID,
    locale: { languageTag: 'en-US', regionCode: 'US', decimalSeparator: '.', currency: 'USD', usesUsUnits: true },
    haptics: { signalSuccess: jest.fn(), signalError: jest.fn() },
    openSystemSettings: jest.fn(async () => {}),
    DatePicker: FakeDatePicker,

    fileStore,
    sharer: new FakeSharer(),
    imageDecoder: createFakeImageDecoder(fileStore),
    photoSource: new FakePhotoSource(fileStore),
    FileImage: createFakeFileImage(fileStore),

    printer: new FakePrinter(getFakeFileStore(database)),
    PdfViewer: FakePdfViewer,
    qrScanner: new FakeQrScanner(),

    documentPicker: new FakeDocumentPicker(),
    archiver: createBrowserArchiver(getFakeFileStore(database)),

    billing: createBillingStub(),
    keepAwake: new FakeKeepAwake(),
    speechRecognizer: new FakeSpeechRecognizer(),

    notifier: new FakeNotifier(clock),
    appLinks: new FakeLinkSource(),

    homeWidget: new FakeHomeWidget(),
    systemSearch: new FakeSystemSearch(),
    systemSearchLinks: new FakeLinkSource(),

    syncBaseUrl: null,
    cloudMirror: null,
    secretStore: new FakeSecretStore(),
    fileTransfer: { uploadFile: jest.fn(), downloadFile: jest.fn() },
    networkMonitor: new FakeNetworkMonitor(),
    generateRandomBytes: randomBytes,
  } satisfies Services;
}
