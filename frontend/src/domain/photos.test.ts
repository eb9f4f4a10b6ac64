import { parseCaptureTime } from './photos';

const NOW = new Date('2027-01-07T20:00:00Z');

test('parseCaptureTime reads a time without an offset in the time zone of the device', () => {
  expect(parseCaptureTime({ DateTimeOriginal: '2024:03:23 14:05:09' }, NOW)).toEqual(new Date(2024, 2, 23, 14, 5, 9));
});

test('parseCaptureTime applies OffsetTimeOriginal', () => {
  const tags = { DateTimeOriginal: '2024:03:23 14:05:09', OffsetTimeOriginal: '-10:00' };

  expect(parseCaptureTime(tags, NOW)).toEqual(new Date('2024-03-24T00:05:09Z'));
});

test.each([undefined, '0000:00:00 00:00:00', '    :  :     :  :  ', '2024:02:31 10:00:00', '2099:01:01 00:00:00'])(
  'parseCaptureTime returns null for %p',
  (DateTimeOriginal) => {
    expect(parseCaptureTime({ DateTimeOriginal }, NOW)).toBeNull();
  },
);
