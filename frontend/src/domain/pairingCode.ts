import { splitIntoBatches } from './collections';
import { acceptValue, rejectValue, type ParseResult } from './parseResult';

// A pairing code is the sync token and a checksum in Crockford's Base32, which has no I, L, O or U.

export const TOKEN_BYTE_COUNT = 32;

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const TOKEN_LENGTH = 52;
const CHECKSUM_LENGTH = 4;
const CODE_LENGTH = TOKEN_LENGTH + CHECKSUM_LENGTH;
const GROUP_LENGTH = 4;
/** The largest prime that fits the checksum, so that any one wrong character changes the remainder. */
const CHECKSUM_MODULUS = 1_048_573n;
/** Whitespace, zero-width characters, and the dashes that keyboards and messengers substitute for a hyphen. */
const SEPARATOR_PATTERN = /[\s\u00ad\u200b-\u2015\u2212-]/g;

function encodeBase32(value: bigint, length: number): string {
  return Array.from(value.toString(32).padStart(length, '0'), (digit) => ALPHABET[parseInt(digit, 32)]).join('');
}

function decodeBase32(text: string): bigint {
  return Array.from(text).reduce((value, character) => value * 32n + BigInt(ALPHABET.indexOf(character)), 0n);
}

export function encodeToken(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function formatPairingCode(token: string): string {
  const value = BigInt(`0x${token}`);
  const code = encodeBase32(value, TOKEN_LENGTH) + encodeBase32(value % CHECKSUM_MODULUS, CHECKSUM_LENGTH);
  return splitIntoBatches(Array.from(code), GROUP_LENGTH)
    .map((group) => group.join(''))
    .join(' ');
}

/** Returns the token of a typed or scanned code. */
export function parsePairingCode(text: string): ParseResult<string> {
  const code = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(SEPARATOR_PATTERN, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
  if (code === '') return rejectValue('Enter the code from your other device.');

  const invalidCharacter = Array.from(code).find((character) => !ALPHABET.includes(character));
  if (invalidCharacter) return rejectValue(`A pairing code has no “${invalidCharacter}”.`);
  if (code.length !== CODE_LENGTH) {
    return rejectValue(`A pairing code has ${CODE_LENGTH} characters. This one has ${code.length}.`);
  }

  const value = decodeBase32(code.slice(0, TOKEN_LENGTH));
  const token = value.toString(16).padStart(2 * TOKEN_BYTE_COUNT, '0');
  const hasValidChecksum = value % CHECKSUM_MODULUS === decodeBase32(code.slice(TOKEN_LENGTH));
  return hasValidChecksum && token.length === 2 * TOKEN_BYTE_COUNT
    ? acceptValue(token)
    : rejectValue('This code has a typo. Check it against your other device.');
}
