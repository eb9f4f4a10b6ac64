import { formatMoneyInput, getPartPrice, parseMoney, splitCurrencyAffix, type Money } from '../../domain/money';
import { acceptValue, rejectValue, type ParseResult } from '../../domain/parseResult';
import { DEFAULT_PART_STATUS } from '../../domain/partStatus';
import { parseQuantity } from '../../domain/quantity';
import type { SpreadsheetPart } from '../../domain/spreadsheetPart';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../domain/text';
import { parseWeight, type WeightInputUnit } from '../../domain/weight';
import {
  findQuantityWithUnit,
  parseCurrencyCell,
  parseDonorCells,
  parsePriceCell,
  parseStatusCell,
  type PriceCell,
} from './cellParsers';
import { truncateText } from './cellText';
import type { PartRow } from './classifyRows';
import { COLUMN_FIELD_LABELS, PRICE_FIELDS, type ColumnField } from './columnFields';
import { parseDateCell } from './dateCell';
import type { FileFormat } from './fileFormat';

/** A cell that was not imported as written. `message` is shown to the builder. */
export interface CellIssue {
  rowNumber: number;
  partName: string;
  label: string;
  text: string;
  message: string;
}

/** A price that cannot be read. It never goes to the notes, which stay visible while money is hidden. */
export interface PriceIssue extends Omit<CellIssue, 'label' | 'message'> {
  currency: string;
  correctedPrice: Money | null;
}

export interface RowFormat extends FileFormat {
  currency: string;
  weightUnits: Record<'totalWeight' | 'unitWeight', WeightInputUnit>;
  now: Date;
}

interface PartReading {
  part: SpreadsheetPart;
  cellIssues: CellIssue[];
  priceIssue: PriceIssue | null;
}

/** Reads the row's total price, which for a unit price must pass the form's limits after multiplying too. */
function readPrice(
  { texts, isPriceSplit }: PartRow,
  quantity: number,
  currency: string,
  format: RowFormat,
): ParseResult<PriceCell> {
  const field = PRICE_FIELDS.find((candidate) => texts[candidate]);
  if (!field) return acceptValue({ priceCents: null, currency });
  if (isPriceSplit) return rejectValue('The price may be split over two cells.');
  const price = parsePriceCell(texts[field] ?? '', currency, format.decimalSeparator);
  const isUnitPrice = field === 'unitPrice' || (field === 'price' && format.priceBasis === 'unit');
  if (!price.ok || price.value.priceCents === null || !isUnitPrice) return price;

  const total = { cents: Math.round(price.value.priceCents * quantity), currency: price.value.currency };
  const totalCents = parseMoney(formatMoneyInput(total, '.'), total.currency, '.');
  return totalCents.ok ? acceptValue({ priceCents: totalCents.value, currency: total.currency }) : totalCents;
}

function parseUnitWeight(text: string, quantity: number, format: RowFormat): ParseResult<number | null> {
  const grams = parseWeight(text, format.weightUnits.unitWeight, format.decimalSeparator);
  return grams.ok && grams.value !== null ? parseWeight(String(Math.round(grams.value * quantity)), 'g', '.') : grams;
}

/** Reads one row. `enteredPrice` replaces a price that cannot be read. */
export function readPart(row: PartRow, format: RowFormat, enteredPrice: PriceCell | undefined): PartReading {
  const { rowNumber, texts, surplusText } = row;
  const { decimalSeparator } = format;
  const partName = truncateText(texts.name ?? '', MAX_NAME_LENGTH);
  const noteLines = texts.notes ? [texts.notes] : [];
  const cellIssues: CellIssue[] = [];

  function reportIssue(label: string, text: string, message: string) {
    cellIssues.push({ rowNumber, partName, label, text, message });
  }

  function keepInNotes(field: ColumnField, text: string, problem: string | null) {
    noteLines.push(`${COLUMN_FIELD_LABELS[field]}: ${text}`);
    if (problem) reportIssue(COLUMN_FIELD_LABELS[field], text, `${problem} The text is kept in the notes.`);
  }

  function readValue<Value>(field: ColumnField, parse: (text: string) => ParseResult<Value>, text = texts[field]) {
    if (!text) return null;
    const result = parse(text);
    if (!result.ok) keepInNotes(field, text, result.message);
    return result.ok ? result.value : null;
  }

  function readLine(field: ColumnField): string | null {
    const text = texts[field];
    if (!text || text.length <= MAX_NAME_LENGTH) return text ?? null;
    keepInNotes(field, text, `Cut to ${MAX_NAME_LENGTH} characters.`);
    return truncateText(text, MAX_NAME_LENGTH).trim();
  }

  function readQuantity(text = ''): number {
    const plainQuantity = parseQuantity(text, decimalSeparator);
    if (plainQuantity.ok) return plainQuantity.value;
    const quantityWithUnit = findQuantityWithUnit(text, decimalSeparator);
    keepInNotes('quantity', text, quantityWithUnit === null ? 'Counted as 1.' : null);
    return quantityWithUnit ?? 1;
  }

  function readDonor() {
    const cells = {
      name: texts.donor ?? '',
      year: texts.donorYear ?? '',
      make: texts.donorMake ?? '',
      model: texts.donorModel ?? '',
      vin: texts.donorVin ?? '',
      chassisNumber: texts.donorChassisNumber ?? '',
    };
    return readValue('donor', () => parseDonorCells(cells), Object.values(cells).filter(Boolean).join(' '));
  }

  function joinNotes(): string {
    const notes = noteLines.join('\n');
    if (notes.length <= MAX_NOTES_LENGTH) return notes;
    const message = `Notes hold ${MAX_NOTES_LENGTH} characters, so this end is left out.`;
    reportIssue(COLUMN_FIELD_LABELS.notes, notes.slice(MAX_NOTES_LENGTH), message);
    return truncateText(notes, MAX_NOTES_LENGTH);
  }

  if (surplusText) {
    const mayBePrice = /\p{Sc}|^[\d.,]+$/u.test(surplusText);
    if (!mayBePrice) noteLines.push(surplusText);
    reportIssue(
      'Extra cell',
      surplusText,
      `It has no column, so it is ${mayBePrice ? 'left out' : 'kept in the notes'}.`,
    );
  }
  const quantity = readQuantity(texts.quantity);
  const priceText = PRICE_FIELDS.map((field) => texts[field]).find(Boolean) ?? '';
  const rowCurrency = readValue('currency', (text) => parseCurrencyCell(text, format.currency)) ?? format.currency;
  const { currency } = splitCurrencyAffix(priceText, rowCurrency);
  const filePrice = readPrice(row, quantity, currency, format);
  const price = filePrice.ok ? filePrice.value : (enteredPrice ?? { priceCents: null, currency });
  const installDate = readValue('installDate', (text) => parseDateCell(text, format.dateOrder, format.now));
  const fields = {
    name: readLine('name') ?? partName,
    categoryName: readLine('category'),
    boxName: readLine('box'),
    donor: readDonor(),
    status: readValue('status', parseStatusCell) ?? (installDate ? 'installed' : DEFAULT_PART_STATUS),
    partNumber: readLine('partNumber'),
    supplier: readLine('supplier'),
    quantity,
    ...price,
    weightGrams:
      readValue('totalWeight', (text) => parseWeight(text, format.weightUnits.totalWeight, decimalSeparator)) ??
      readValue('unitWeight', (text) => parseUnitWeight(text, quantity, format)),
    installDate,
  };
  return {
    part: { ...fields, notes: joinNotes() },
    cellIssues,
    priceIssue: filePrice.ok
      ? null
      : { rowNumber, partName, text: priceText, currency: price.currency, correctedPrice: getPartPrice(price) },
  };
}
