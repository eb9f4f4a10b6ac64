import { groupByKey } from './collections';
import { createNameKey } from './searchText';

const PAYLOAD_PREFIX = 'vault-box:';
const DEFAULT_NAME_PREFIX = 'Box ';

export function createBoxPayload(boxId: string): string {
  return PAYLOAD_PREFIX + boxId;
}

/** Returns the box id in a scanned QR `payload`, or null when it is not a box label. */
export function parseBoxPayload(payload: string): string | null {
  return payload.startsWith(PAYLOAD_PREFIX) ? payload.slice(PAYLOAD_PREFIX.length) : null;
}

/** Splits "Box 4, brakes" or a name that ends in a number, such as "Tote A-07". */
function parseNumberedName(name: string): { prefix: string; digits: string } | null {
  const [, prefix, digits] = /^(box #?)(\d{1,6})\b/i.exec(name) ?? /^(|.*\D)(\d{1,3})$/.exec(name) ?? [];
  return prefix === undefined || digits === undefined ? null : { prefix, digits };
}

/** Continues the longest numbered series among `names`, with its prefix and zero padding. */
export function suggestBoxName(names: string[]): string {
  const numberedNames = names
    .flatMap((name) => parseNumberedName(name) ?? [])
    .sort((first, second) => Number(second.digits) - Number(first.digits));
  const allSeries = [...groupByKey(numberedNames, ({ prefix }) => createNameKey(prefix)).values()];
  const highestName = allSeries.sort((first, second) => second.length - first.length)[0]?.[0];
  const { prefix, digits } = highestName ?? { prefix: DEFAULT_NAME_PREFIX, digits: '0' };
  return prefix + String(Number(digits) + 1).padStart(digits.length, '0');
}
