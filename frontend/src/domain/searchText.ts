/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Words beyond this count are ignored, which bounds the size of the SQL condition. */
const MAX_SEARCH_WORDS = 12;
const SORT_NUMBER_WIDTH = 10;
const EXCERPT_LEADING_WORDS = 3;
const EXCERPT_WORD_COUNT = 14;

function foldCaseAndAccents(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđıς]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Drops case, accents and punctuation, except `%`, `#` and `&`, which carry meaning in part names. */
export function normalizeSearchText(text: string): string {
  return foldCaseAndAccents(text)
    .replace(/(?![%#&])[\p{P}\u2044]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query).split(' ').filter(Boolean).slice(0, MAX_SEARCH_WORDS);
}

export function containsSearchWord(text: string, searchWords: string[]): boolean {
  const normalizedText = normalizeSearchText(text);
  return searchWords.some((word) => normalizedText.includes(word));
}

/** Applies the search rules to text that is already in memory, such as the options of a picker. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return splitSearchWords(query).every((word) => normalizedText.includes(word));
}

/** Returns the words of `text` around its first match, on one line. */
export function createExcerpt(text: string, searchWords: string[]): string {
  const words = text.split(/\s+/);
  const matchIndex = words.findIndex((word) => containsSearchWord(word, searchWords));
  const startIndex = Math.max(0, matchIndex - EXCERPT_LEADING_WORDS);
  const endIndex = startIndex + EXCERPT_WORD_COUNT;
  return (
    (startIndex > 0 ? '… ' : '') + words.slice(startIndex, endIndex).join(' ') + (endIndex < words.length ? ' …' : '')
  );
}

/** Returns a key whose binary order is the natural order of `text`: "Box 2" before "Box 10". */
export function createSortKey(text: string): string {
  return foldCaseAndAccents(text).replace(/\d+/g, (digits) => digits.padStart(SORT_NUMBER_WIDTH, '0'));
}

/** Returns a key that is equal for names that differ only in letter case or spacing. */
export function createNameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

export function isSameName(firstName: string, secondName: string): boolean {
  return createNameKey(firstName) === createNameKey(secondName);
}
