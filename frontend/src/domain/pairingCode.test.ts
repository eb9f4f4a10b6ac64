import fc from 'fast-check';

import { encodeToken, formatPairingCode, parsePairingCode } from './pairingCode';

const TOKEN = '0123456789abcdef'.repeat(4);
const CODE = '0093 8NKR KAYD XW0J 6HB7 H6NW VVR1 4D2P F2DB SQQG 28T5 CY4T QKFF GZR7';

const tokenArbitrary = fc.uint8Array({ minLength: 32, maxLength: 32 }).map(encodeToken);

test('formats a token as 14 groups of four', () => {
  expect(formatPairingCode(TOKEN)).toBe(CODE);
});

test('parses the code of any token', () => {
  const property = fc.property(tokenArbitrary, (token) => parsePairingCode(formatPairingCode(token)).value === token);
  fc.assert(property, { seed: 1 });
});

test.each([
  ['lower case', CODE.toLowerCase()],
  ['no spaces', CODE.replaceAll(' ', '')],
  ['line breaks', `\ufeff${CODE.replaceAll(' ', '\r\n')}\n`],
  ['en dashes', CODE.replaceAll(' ', '–')],
  ['O for 0 and l for 1', CODE.replaceAll('0', 'O').replaceAll('1', 'l')],
  ['full-width digits', CODE.replaceAll('9', '９')],
])('accepts a code with %s', (_description, text) => {
  expect(parsePairingCode(text)).toEqual({ ok: true, value: TOKEN });
});

test('rejects every code with one wrong character', () => {
  const code = CODE.replaceAll(' ', '');
  const typos = [...code].flatMap((_, index) =>
    [...'0123456789ABCDEFGHJKMNPQRSTVWXYZ'].map(
      (character) => code.slice(0, index) + character + code.slice(index + 1),
    ),
  );
  expect(typos.filter((typo) => typo !== code && parsePairingCode(typo).ok)).toEqual([]);
});

test.each([
  [' ', 'Enter the code from your other device.'],
  [CODE.slice(1), 'A pairing code has 56 characters. This one has 55.'],
  [`U${CODE.slice(1)}`, 'A pairing code has no “U”.'],
  [`1${CODE.slice(1)}`, 'This code has a typo. Check it against your other device.'],
])('explains why %j is rejected', (text, message) => {
  expect(parsePairingCode(text)).toEqual({ ok: false, message });
});
