// SVG text neither wraps nor reports its size, so widths are estimated. The estimate is the same on every
// device and in print, which keeps a synced diagram's layout identical.

const NARROW_CHARACTERS = " .,:;'!|()/-·ijlftrI";
const WIDE_CHARACTERS = 'mwMW@%…—';
/** CJK scripts and emoji start here, and are about one em wide. */
const FIRST_FULL_WIDTH_CHARACTER = '\u2E80';

function estimateEmWidth(character: string): number {
  if (NARROW_CHARACTERS.includes(character)) return 0.33;
  if (WIDE_CHARACTERS.includes(character)) return 0.94;
  if (character >= FIRST_FULL_WIDTH_CHARACTER) return 1.1;
  return character === character.toLowerCase() ? 0.59 : 0.72;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  let emWidth = 0;
  for (const character of text) emWidth += estimateEmWidth(character);
  return emWidth * fontSize;
}

function getFittingPrefix(text: string, fontSize: number, maxWidth: number): string {
  let prefix = '';
  let width = 0;
  for (const character of text) {
    width += estimateEmWidth(character) * fontSize;
    if (width > maxWidth) break;
    prefix += character;
  }
  return prefix;
}

export function truncateText(text: string, fontSize: number, maxWidth: number): string {
  if (estimateTextWidth(text, fontSize) <= maxWidth) return text;
  return `${getFittingPrefix(text, fontSize, maxWidth - fontSize).trimEnd()}…`;
}

/** Breaks `text` at line breaks and spaces, and inside a word wider than `maxWidth`, which must fit any character. */
export function wrapText(text: string, fontSize: number, maxWidth: number): string[] {
  const lines: string[] = [];
  for (let remainder of text.split(/\r?\n/)) {
    do {
      const prefix = getFittingPrefix(remainder, fontSize, maxWidth);
      const spaceIndex = prefix === remainder ? -1 : remainder.lastIndexOf(' ', prefix.length);
      const line = spaceIndex > 0 ? remainder.slice(0, spaceIndex) : prefix;
      lines.push(line);
      remainder = remainder.slice(line.length).trimStart();
    } while (remainder !== '');
  }
  return lines;
}
