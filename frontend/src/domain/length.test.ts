import fc from 'fast-check';

import { formatLength, formatLengthInput, parseLength } from './length';

test.each([
  ['3/8', 'in', 9.525],
  ['1 1/4', 'in', 31.75],
  ['1-1/4', 'in', 31.75],
  ['1¼', 'in', 31.75],
  ['⅜', 'in', 9.525],
  ['1/64', 'in', 0.396875],
  ['.375', 'in', 9.525],
  ['0,375', 'in', 9.525],
  ['0,5', 'mm', 0.5],
  [' 11 ', 'mm', 11],
  ['0', 'mm', 0],
  ['', 'mm', null],
])('parseLength reads "%s" %s as %s mm', (text, unit, expectedMm) => {
  expect(parseLength(text, unit, '.')).toEqual({ ok: true, value: expectedMm });
});

test.each([
  ['-2', 'mm', -2],
  ['-1 1/4', 'in', -31.75],
  ['−½', 'in', -12.7],
])('parseLength reads the interference "%s" %s as %s mm', (text, unit, expectedMm) => {
  expect(parseLength(text, unit, '.')).toEqual({ ok: true, value: expectedMm });
});

test.each([
  ['3/8"', 'mm', 9.525],
  ['3/8”', 'mm', 9.525],
  ['2 inches', 'mm', 50.8],
  ['10MM', 'in', 10],
])('the suffix of "%s" overrides the default unit %s', (text, unit, expectedMm) => {
  expect(parseLength(text, unit, '.')).toEqual({ ok: true, value: expectedMm });
});

test.each([
  ['1,125', 'in', '.', 28.575],
  ['1.125', 'in', ',', 28.575],
  ['1,125', 'mm', '.', 1125],
  ['1,125', 'mm', ',', 1.125],
])('parseLength reads "%s" %s with locale separator "%s" as %s mm', (text, unit, separator, expectedMm) => {
  expect(parseLength(text, unit, separator)).toEqual({ ok: true, value: expectedMm });
});

test.each(['abc', '1/0', '1/', '1/2/3', '1.5/2', '1e3', 'mm', '2 cm'])('parseLength rejects "%s"', (text) => {
  expect(parseLength(text, 'in', '.')).toEqual({
    ok: false,
    message: 'Enter millimetres or inches, like 2.5 or 1 1/4.',
  });
});

test.each(['25001', '-25001'])('parseLength rejects %s mm as too long', (text) => {
  expect(parseLength(text, 'mm', '.')).toEqual({ ok: false, message: 'A length can be up to 25 m (984 in).' });
});

test('parsing the output of formatLengthInput returns the same micrometres', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -5_000_000, max: 5_000_000 }),
      fc.constantFrom('mm', 'in'),
      fc.constantFrom('.', ','),
      (micrometres, unit, separator) => {
        const { value } = parseLength(formatLengthInput(micrometres / 1000, unit, separator), unit, separator);
        return Math.round(value * 1000) === micrometres;
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  [11, 'mm', '.', '11 mm'],
  [0.5, 'mm', ',', '0,5 mm'],
  [9.525, 'in', '.', '0.375 in'],
  [0.0381, 'in', '.', '0.0015 in'],
])('formatLength shows %s mm in %s with separator "%s" as %s', (lengthMm, unit, separator, expectedText) => {
  expect(formatLength(lengthMm, unit, separator)).toBe(expectedText);
});
