import { ExpoSpeechRecognitionModule as library } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { onDeviceSpeechModule } from '../../../modules/on-device-speech';
import { createDeviceSpeechRecognizer } from './deviceSpeechRecognizer';

jest.mock('../../../modules/on-device-speech', () => ({ onDeviceSpeechModule: { findOnDeviceLocale: jest.fn() } }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener: jest.fn(),
    androidTriggerOfflineModelDownload: jest.fn(),
    getMicrophonePermissionsAsync: jest.fn(),
    getSupportedLocales: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
    start: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(),
  },
}));

const LOCALES = ['de-DE', 'en-GB', 'en-US', 'zh-HK', 'zh-CN'];

function setOnDeviceLocales(onDeviceTags) {
  // On iOS the library reports every locale as installed.
  const installedLocales = Platform.OS === 'ios' ? LOCALES : onDeviceTags;
  library.getSupportedLocales.mockResolvedValue({ locales: LOCALES, installedLocales });
  onDeviceSpeechModule.findOnDeviceLocale.mockImplementation(
    async (tags) => tags.find((tag) => onDeviceTags.includes(tag)) ?? null,
  );
}

function setApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

/** Starts a session if the recognizer provides one, and returns the availability afterwards. */
async function attemptRecognition(languageTag = 'en-US') {
  const recognizer = createDeviceSpeechRecognizer(languageTag);
  (await recognizer.createSession())?.start({ onTranscript() {}, onEnd() {} });
  return recognizer.getAvailability();
}

beforeEach(() => {
  jest.clearAllMocks();
  setApiLevel(33);
  setOnDeviceLocales(LOCALES);
  library.supportsOnDeviceRecognition.mockReturnValue(true);
  library.getMicrophonePermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  library.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
});

afterEach(() => jest.restoreAllMocks());

test('recognition starts in the device locale with requiresOnDeviceRecognition', async () => {
  await attemptRecognition('en-US');

  expect(library.start.mock.calls).toMatchObject([[{ lang: 'en-US', requiresOnDeviceRecognition: true }]]);
});

test.each([
  ['en-US-u-mu-celsius', 'en-US'],
  ['zh-Hans-CN', 'zh-CN'],
])('device locale %s selects recognizer locale %s', async (languageTag, expectedTag) => {
  await attemptRecognition(languageTag);

  expect(library.start.mock.calls).toMatchObject([[{ lang: expectedTag }]]);
});

test('another region of the language is used when only that one runs on the device', async () => {
  setOnDeviceLocales(['de-DE', 'en-US']);

  await attemptRecognition('en-GB');

  expect(library.start.mock.calls).toMatchObject([[{ lang: 'en-US' }]]);
});

test('recognition never starts when only another language runs on the device', async () => {
  setOnDeviceLocales(['en-US']);

  expect(await attemptRecognition('de-DE')).toBe(Platform.select({ ios: 'unsupported', android: 'modelMissing' }));
  expect(library.start).not.toHaveBeenCalled();
});

test('recognition never starts for a language that the recognizer does not list', async () => {
  expect(await attemptRecognition('cy-GB')).toBe('unsupported');
  expect(library.start).not.toHaveBeenCalled();
});

test('recognition never starts when the locale query fails', async () => {
  library.getSupportedLocales.mockRejectedValue(new Error('Failed to retrieve supported locales'));

  await expect(attemptRecognition()).rejects.toThrow('Failed to retrieve supported locales');
  expect(library.start).not.toHaveBeenCalled();
});

test('recognition never starts when the microphone is refused', async () => {
  library.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await attemptRecognition()).toBe('permissionDenied');
  expect(library.start).not.toHaveBeenCalled();
});

test('createSession returns null when the model was removed after getAvailability', async () => {
  const recognizer = createDeviceSpeechRecognizer('en-US');
  await recognizer.getAvailability();
  setOnDeviceLocales([]);

  expect(await recognizer.createSession()).toBeNull();
});

test('getAvailability reports a permanent denial without prompting', async () => {
  library.getMicrophonePermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await createDeviceSpeechRecognizer('en-US').getAvailability()).toBe('permissionDenied');
  expect(library.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('recognition never starts in a build without the local module', async () => {
    jest.replaceProperty(jest.requireMock('../../../modules/on-device-speech'), 'onDeviceSpeechModule', null);

    expect(await attemptRecognition()).toBe('unsupported');
    expect(library.start).not.toHaveBeenCalled();
  });
}

if (Platform.OS === 'android') {
  test.each([31, 32])(
    'recognition never starts on API level %i, where the library claims support',
    async (apiLevel) => {
      setApiLevel(apiLevel);

      expect(await attemptRecognition()).toBe('unsupported');
      expect(library.start).not.toHaveBeenCalled();
    },
  );

  test('recognition never starts without an on-device recognition service', async () => {
    library.supportsOnDeviceRecognition.mockReturnValue(false);

    expect(await attemptRecognition()).toBe('unsupported');
    expect(library.start).not.toHaveBeenCalled();
  });

  test('downloadModel requests the missing locale', async () => {
    setOnDeviceLocales([]);

    await createDeviceSpeechRecognizer('de-AT').downloadModel();

    expect(library.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'de-DE' });
  });
}
