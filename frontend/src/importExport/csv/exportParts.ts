import Papa from 'papaparse';

import { formatDecimalInput } from '../../domain/decimal';
import { formatMoneyInput, getPartPrice } from '../../domain/money';
import { PART_STATUS_LABELS } from '../../domain/partStatus';
import { QUANTITY_FRACTION_DIGITS } from '../../domain/quantity';
import type { SpreadsheetPart } from '../../domain/spreadsheetPart';
import { formatWeightInput, type WeightUnit } from '../../domain/weight';
import { ESCAPED_TEXT_PATTERN } from './cellText';
import { COLUMN_FIELD_LABELS, type ColumnField } from './columnFields';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

interface CsvOptions {
  decimalSeparator: string;
  weightUnit: WeightUnit;
  hideMoney: boolean;
}

type ExportColumn = [ColumnField, (part: SpreadsheetPart) => string | number | null | undefined];

function listExportColumns({ decimalSeparator, weightUnit, hideMoney }: CsvOptions): ExportColumn[] {
  function formatPrice(part: SpreadsheetPart) {
    const price = getPartPrice(part);
    return price && formatMoneyInput(price, decimalSeparator);
  }

  function formatWeight({ weightGrams }: SpreadsheetPart) {
    return weightGrams === null ? null : formatWeightInput(weightGrams, weightUnit, decimalSeparator);
  }

  const priceColumns: ExportColumn[] = [
    ['totalPrice', formatPrice],
    ['currency', (part) => part.currency],
  ];
  return [
    ['name', (part) => part.name],
    ['category', (part) => part.categoryName],
    ['status', (part) => PART_STATUS_LABELS[part.status]],
    ['partNumber', (part) => part.partNumber],
    ['supplier', (part) => part.supplier],
    ['quantity', (part) => formatDecimalInput(part.quantity, QUANTITY_FRACTION_DIGITS, decimalSeparator)],
    ...(hideMoney ? [] : priceColumns),
    ['totalWeight', formatWeight],
    ['installDate', (part) => part.installDate],
    ['box', (part) => part.boxName],
    ['donorYear', (part) => part.donor?.year],
    ['donorMake', (part) => part.donor?.make],
    ['donorModel', (part) => part.donor?.model],
    ['donorVin', (part) => part.donor?.vin],
    ['donorChassisNumber', (part) => part.donor?.chassisNumber],
    ['notes', (part) => part.notes],
  ];
}

/** Returns `parts` as a CSV file in the dialect that a spreadsheet of the device's locale expects. */
export function formatPartsCsv(parts: SpreadsheetPart[], options: CsvOptions): string {
  const usesDecimalComma = options.decimalSeparator === ',';
  const columns = listExportColumns({ ...options, decimalSeparator: usesDecimalComma ? ',' : '.' });
  const headers = columns.map(([field]) =>
    field === 'totalWeight' ? `${COLUMN_FIELD_LABELS[field]} (${options.weightUnit})` : COLUMN_FIELD_LABELS[field],
  );
  const rows = parts.map((part) => columns.map(([, getValue]) => getValue(part)));
  const csv = Papa.unparse([headers, ...rows], {
    delimiter: usesDecimalComma ? ';' : ',',
    escapeFormulae: ESCAPED_TEXT_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
