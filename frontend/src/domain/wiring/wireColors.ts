import { acceptValue, rejectValue, type ParseResult } from '../parseResult';
import type { Wire } from '../records';

export type WireColors = Pick<Wire, 'color' | 'stripeColor'>;

/** The insulation colours of automotive wire. They are stored in records, so they do not follow the theme. */
export const WIRE_COLORS = {
  Red: '#DC2626',
  Black: '#000000',
  White: '#FFFFFF',
  Yellow: '#FACC15',
  Green: '#16A34A',
  Blue: '#2563EB',
  Brown: '#854D0E',
  Orange: '#F97316',
  Purple: '#9333EA',
  Pink: '#F9A8D4',
  Grey: '#8B919C',
  Tan: '#D2B48C',
  'Light green': '#86EFAC',
  'Light blue': '#7DD3FC',
  'Dark green': '#14532D',
  'Dark blue': '#1E3A8A',
};

export const DEFAULT_WIRE_COLORS: WireColors = { color: WIRE_COLORS.Red, stripeColor: null };

export function findColorName(color: string): string | undefined {
  return Object.entries(WIRE_COLORS).find(([, namedColor]) => namedColor === color.toUpperCase())?.[0];
}

/** Returns "Red", or "Green/White" for a striped wire. A custom colour is named by its code. */
export function formatWireColors({ color, stripeColor }: WireColors): string {
  return (stripeColor ? [color, stripeColor] : [color]).map((code) => findColorName(code) ?? code).join('/');
}

/** Accepts three or six hexadecimal digits, with or without "#". */
export function parseColorCode(text: string): ParseResult<string> {
  const digits = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/.exec(text.trim().toUpperCase())?.[1];
  if (!digits) return rejectValue('Enter a colour code such as #0FB5AE.');
  return acceptValue(`#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`);
}
