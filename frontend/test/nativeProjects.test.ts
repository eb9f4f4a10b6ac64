import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

import { WIDGET_NAME } from '../src/services/homeWidget';

const FRONTEND_DIRECTORY = path.resolve(__dirname, '..');
const ANDROID_MAIN = 'android/app/src/main';

let outputDirectory;
let manifest;

function runCli(binPath, args, cwd) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(process.execPath, [require.resolve(binPath), ...args], {
    cwd,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function resolveLinkedModules(platform) {
  const json = runCli('expo/bin/autolinking', ['resolve', '--platform', platform, '--json'], FRONTEND_DIRECTORY);
  return Object.fromEntries(JSON.parse(json).modules.map((module) => [module.packageName, module]));
}

const readText = (filePath) => readFileSync(path.join(outputDirectory, filePath), 'utf8');
const readPlist = (filePath) => plist.parse(readText(filePath));
const readXml = (filePath) => XML.parseXMLAsync(readText(filePath));
const listNames = (elements) => elements.map(({ $ }) => $['android:name']).sort();
const isRemoved = ({ $ }) => $['tools:node'] === 'remove';

beforeAll(async () => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'fendertag-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'modules', 'plugins']) {
    cpSync(path.join(FRONTEND_DIRECTORY, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(FRONTEND_DIRECTORY, '../node_modules'), path.join(outputDirectory, 'node_modules'), 'junction');
  runCli('expo/bin/cli', ['prebuild', '--no-install'], outputDirectory);
  ({ manifest } = await readXml(`${ANDROID_MAIN}/AndroidManifest.xml`));
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('iOS', () => {
  test('explains each permission that it uses, and declares no other', () => {
    const entries = Object.entries(readPlist('ios/Fendertag/Info.plist'));

    expect(Object.fromEntries(entries.filter(([key]) => key.endsWith('UsageDescription')))).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Photograph your build/),
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Sync your builds/),
      NSMicrophoneUsageDescription: expect.stringMatching(/^Dictate notes/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Add photos/),
      NSSpeechRecognitionUsageDescription: expect.stringMatching(/^Turn what you say/),
    });
  });

  test('is entitled to iCloud documents and the app group only', () => {
    expect(readPlist('ios/Fendertag/Fendertag.entitlements')).toEqual({
      'com.apple.developer.icloud-container-environment': 'Production',
      'com.apple.developer.icloud-container-identifiers': ['iCloud.app.fendertag'],
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.ubiquity-container-identifiers': ['iCloud.app.fendertag'],
      'com.apple.security.application-groups': ['group.app.fendertag'],
    });
  });

  test('opens fendertag:// links', () => {
    expect(readPlist('ios/Fendertag/Info.plist').CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: ['fendertag', 'app.fendertag'] },
    ]);
  });

  test('declares no tracking in its privacy manifest', () => {
    expect(readPlist('ios/Fendertag/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  test('has a widget target that shares the app group', () => {
    expect(readText('ios/Fendertag.xcodeproj/project.pbxproj')).toMatch(
      /BUNDLE_IDENTIFIER = "?app\.fendertag\.widgets/,
    );
    expect(readPlist('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toEqual({
      'com.apple.security.application-groups': ['group.app.fendertag'],
    });
  });

  test('offers the widget in the small and medium sizes', () => {
    expect(readText(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`)).toContain('[.systemSmall, .systemMedium]');
  });

  test('links the local modules', () => {
    expect(resolveLinkedModules('apple')).toMatchObject({
      'on-device-speech': {
        pods: [{ podName: 'FendertagOnDeviceSpeech' }],
        modules: [{ class: 'OnDeviceSpeechModule' }],
      },
      spotlight: {
        pods: [{ podName: 'FendertagSpotlight' }],
        modules: [{ class: 'SpotlightModule' }],
        appDelegateSubscribers: ['SpotlightAppDelegateSubscriber'],
      },
      'store-kit': { pods: [{ podName: 'FendertagStoreKit' }], modules: [{ class: 'StoreKitModule' }] },
    });
  });
});

describe('Android', () => {
  test('requests only the permissions that it uses, those of its npm dependencies included', async () => {
    const manifestPaths = Object.keys(JSON.parse(readText('package.json')).dependencies)
      .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
      .filter((filePath) => existsSync(path.join(outputDirectory, filePath)));
    const documents = [{ manifest }, ...(await Promise.all(manifestPaths.map(readXml)))];
    const permissions = documents.flatMap((document) => document.manifest['uses-permission'] ?? []);
    const blockedNames = listNames(permissions.filter(isRemoved));

    expect([...new Set(listNames(permissions))].filter((name) => !blockedNames.includes(name))).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('requests WRITE_EXTERNAL_STORAGE only up to API 28', () => {
    const permissions = manifest['uses-permission'].filter(({ $ }) => /WRITE_EXTERNAL/.test($['android:name']));

    expect(permissions).toMatchObject([{ $: { 'android:maxSdkVersion': '28' } }]);
  });

  test('opens fendertag:// links', () => {
    const intentFilters = manifest.application[0].activity[0]['intent-filter'];

    expect(intentFilters.flatMap(({ data = [] }) => data)).toEqual([{ $: { 'android:scheme': 'fendertag' } }]);
  });

  test('registers the widget provider', () => {
    expect(listNames(manifest.application[0].receiver)).toContain(`.widget.${WIDGET_NAME}`);
  });

  test('removes the components that upload ML Kit metrics', () => {
    const [{ service, receiver }] = manifest.application;

    expect(listNames([...service, ...receiver].filter(isRemoved))).toEqual([
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
    ]);
  });

  test('uses its own backup rules', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'true',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/full_backup_content',
    });
  });

  test('includes the directory of the database and photos in a device transfer', async () => {
    const { 'data-extraction-rules': rules } = await readXml(`${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`);

    expect(rules['device-transfer']).toEqual([{ include: [{ $: { domain: 'file', path: '.' } }] }]);
  });

  test('has an adaptive icon with a monochrome layer', () => {
    expect(readText(`${ANDROID_MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('<monochrome');
  });

  test('links the shortcut module and none of the iOS-only modules', () => {
    const packageNames = Object.keys(resolveLinkedModules('android'));

    expect(packageNames.filter((name) => /quick-actions|widgets|@expo\/ui|spotlight|store-kit/.test(name))).toEqual([
      'expo-quick-actions',
    ]);
  });
});
