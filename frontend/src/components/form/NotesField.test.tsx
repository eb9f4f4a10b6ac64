import { act, screen } from '@testing-library/react-native';

import { changeAppState } from '../../../test/appState';
import { FakeSpeechRecognizer } from '../../../test/fakes/FakeSpeechRecognizer';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTestDatabase } from '../../../test/testDatabase';

async function openForm({ tier = 'pro', ...recognizerState } = {}) {
  const speechRecognizer = Object.assign(new FakeSpeechRecognizer(), recognizerState);
  await renderApp(await createTestDatabase({ tier }), { speechRecognizer });
  await pressButton('New build');
  return speechRecognizer;
}

async function startDictation() {
  const recognizer = await openForm();
  await fillField('Notes', 'Barn find.');
  await pressButton('Dictate');
  await act(async () => recognizer.emitTranscript('Rusty'));
  return recognizer;
}

test('partial text is appended to typed text while listening', async () => {
  const recognizer = await startDictation();

  await act(async () => recognizer.emitTranscript('Rusty floors'));

  expect(screen.getByText('Listening…')).toBeVisible();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Barn find. Rusty floors');
});

test('the final transcript arrives after Stop has closed the microphone', async () => {
  const recognizer = await startDictation();

  await pressButton('Stop dictation');
  await act(async () => recognizer.emitTranscript('Rusty floors.'));

  expect(recognizer.isMicrophoneOpen).toBe(false);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Barn find. Rusty floors.');
});

test('text typed while listening is not overwritten', async () => {
  const recognizer = await startDictation();

  await fillField('Notes', 'Barn find. Rusty sills');
  await act(async () => recognizer.emitTranscript('Rusty floors'));

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Barn find. Rusty sills');
});

test('leaving the screen closes the microphone', async () => {
  const recognizer = await startDictation();

  await pressButton('Close');
  await pressButton('Discard');

  expect(recognizer.isMicrophoneOpen).toBe(false);
});

test('moving to the background closes the microphone', async () => {
  const recognizer = await startDictation();

  await changeAppState('background');

  expect(recognizer.isMicrophoneOpen).toBe(false);
});

test('an interruption shows a message and keeps the dictated text', async () => {
  const recognizer = await startDictation();

  act(() => recognizer.emitEnd('interrupted'));

  expect(screen.getByText(/Dictation was interrupted/)).toBeVisible();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Barn find. Rusty');
});

test('denying the permission replaces the button with a message', async () => {
  await openForm({ grantsPermission: false });

  await pressButton('Dictate');

  expect(screen.getByText('To dictate, allow the microphone.')).toBeVisible();
  expect(screen.queryByLabelText('Dictate')).toBeNull();
});

test('the button returns after the permission is granted in the system settings', async () => {
  const recognizer = await openForm({ availability: 'permissionDenied' });

  await changeAppState('background');
  recognizer.availability = 'available';
  await changeAppState('active');

  expect(screen.getByLabelText('Dictate')).toBeVisible();
});

test('without on-device recognition, a message replaces the button', async () => {
  await openForm({ availability: 'unsupported' });

  expect(screen.getByText(/can’t recognize your language offline/)).toBeVisible();
  expect(screen.queryByLabelText('Dictate')).toBeNull();
});

test('the button appears after the missing model is downloaded', async () => {
  await openForm({ availability: 'modelMissing' });

  await pressButton('Download');

  expect(screen.getByLabelText('Dictate')).toBeVisible();
});

test('on the free tier the button opens the Pro screen', async () => {
  const recognizer = await openForm({ tier: 'free' });

  await pressButton('Dictate');

  expect(await screen.findByText('Dictation needs Pro')).toBeVisible();
  expect(recognizer.isMicrophoneOpen).toBe(false);
});
