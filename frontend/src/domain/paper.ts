export const PAPER_SIZES = ['letter', 'a4'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export const PAPER_FORMATS: Record<PaperSize, { label: string; widthPt: number; heightPt: number }> = {
  letter: { label: 'Letter', widthPt: 612, heightPt: 792 },
  a4: { label: 'A4', widthPt: 595, heightPt: 842 },
};

const MM_PER_POINT = 25.4 / 72;
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageSizeMm(paperSize: PaperSize): { width: number; height: number } {
  const { widthPt, heightPt } = PAPER_FORMATS[paperSize];
  return { width: widthPt * MM_PER_POINT, height: heightPt * MM_PER_POINT };
}

export function getDefaultPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}
