import { appendTranscript } from './dictation';

test.each([
  ['', 'New brushes', 'New brushes'],
  ['Rebuilt.', 'New brushes', 'Rebuilt. New brushes'],
  ['Rebuilt. ', ' New brushes', 'Rebuilt. New brushes'],
  ['Rebuilt.\n', 'New brushes', 'Rebuilt.\nNew brushes'],
  ['Rebuilt.', ' ', 'Rebuilt.'],
])('appendTranscript(%j, %j) is %j', (text, transcript, expectedText) => {
  expect(appendTranscript(text, transcript)).toBe(expectedText);
});
