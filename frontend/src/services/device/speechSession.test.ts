import { EventEmitter } from 'node:events';

import { ExpoSpeechRecognitionModule as library } from 'expo-speech-recognition';

import { createSpeechSession } from './speechSession';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: { addListener: jest.fn(), start: jest.fn(), stop: jest.fn(), abort: jest.fn() },
}));

function startSession() {
  jest.clearAllMocks();
  const emitter = new EventEmitter().on('error', () => {});
  library.addListener.mockImplementation((eventName, handler) => {
    emitter.on(eventName, handler);
    return { remove: () => emitter.off(eventName, handler) };
  });
  library.abort.mockImplementation(() => emitter.emit('error', { error: 'aborted' }));
  const listener = { onTranscript: jest.fn(), onEnd: jest.fn() };
  const session = createSpeechSession('en-US');
  session.start(listener);
  const emitResult = (transcript, { isFinal }) => emitter.emit('result', { isFinal, results: [{ transcript }] });
  return { session, emitter, emitResult, ...listener };
}

test('a partial result replaces the previous partial result', () => {
  const { emitResult, onTranscript } = startSession();

  emitResult('Talked', { isFinal: false });
  emitResult('Torqued the bolts', { isFinal: false });

  expect(onTranscript).toHaveBeenLastCalledWith('Torqued the bolts');
});

test('a result after a final result is appended to it', () => {
  const { emitResult, onTranscript } = startSession();

  emitResult('Torqued the bolts.', { isFinal: true });
  emitResult(' New belt', { isFinal: false });

  expect(onTranscript).toHaveBeenLastCalledWith('Torqued the bolts. New belt');
});

test('an empty final result keeps the partial result before it', () => {
  const { emitResult, onTranscript } = startSession();

  emitResult('New belt', { isFinal: false });
  emitResult('', { isFinal: true });

  expect(onTranscript).toHaveBeenLastCalledWith('New belt');
});

test('the final result and the end arrive after stop', () => {
  const { session, emitter, emitResult, onTranscript, onEnd } = startSession();

  session.stop();
  emitResult('New belt.', { isFinal: true });
  emitter.emit('end');

  expect(onTranscript.mock.calls).toEqual([['New belt.']]);
  expect(onEnd.mock.calls).toEqual([['finished']]);
});

test('cancel aborts the recognizer without calling the listener', () => {
  const { session, onEnd } = startSession();

  session.cancel();

  expect(library.abort).toHaveBeenCalledTimes(1);
  expect(onEnd).not.toHaveBeenCalled();
});

test('cancel after the end does not abort the shared recognizer', () => {
  const { session, emitter } = startSession();
  emitter.emit('end');

  session.cancel();

  expect(library.abort).not.toHaveBeenCalled();
});

test.each([
  ['no-speech', 'noSpeech'],
  ['service-not-allowed', 'disabled'],
  ['audio-capture', 'interrupted'],
  ['network', 'interrupted'],
])('error %s ends the session once, with reason %s', (error, expectedReason) => {
  const { emitter, onEnd } = startSession();

  emitter.emit('error', { error });
  emitter.emit('end');

  expect(onEnd.mock.calls).toEqual([[expectedReason]]);
});

test('silence after recognized speech is not a failure', () => {
  const { emitter, emitResult, onEnd } = startSession();

  emitResult('New belt.', { isFinal: true });
  emitter.emit('error', { error: 'no-speech' });

  expect(onEnd.mock.calls).toEqual([['finished']]);
});
