import { act, screen } from '@testing-library/react-native';
import { ExpoSpeechRecognitionModule as library } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { createDeviceSpeechRecognizer } from '../../src/services/device/deviceSpeechRecognizer';
import { openProject, pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { createTierFixture } from '../tierFixtures';

jest.mock('../../modules/on-device-speech', () => ({
  onDeviceSpeechModule: { findOnDeviceLocale: async () => 'en-US' },
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ locales: ['en-US'], installedLocales: ['en-US'] }),
    getMicrophonePermissionsAsync: async () => ({ granted: true }),
    requestMicrophonePermissionsAsync: async () => ({ granted: true }),
    addListener: jest.fn(() => ({ remove() {} })),
    start: jest.fn(),
    abort() {},
  },
}));

test('with the store unreachable, speech recognized on the device appears in the notes field', async () => {
  if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  const { database } = await createTierFixture({ tier: 'pro' });
  await renderApp(database, { speechRecognizer: createDeviceSpeechRecognizer('en-US') });
  await openProject();
  await pressButton('Add part');

  await pressButton('Dictate');
  const emitResult = new Map(library.addListener.mock.calls).get('result');
  act(() => emitResult({ isFinal: true, results: [{ transcript: 'Needs new brushes.' }] }));

  expect(library.start.mock.calls).toMatchObject([[{ requiresOnDeviceRecognition: true }]]);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Needs new brushes.');
});
