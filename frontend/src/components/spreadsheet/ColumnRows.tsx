import { useState } from 'react';

import { joinCells } from '../../importExport/csv/classifyRows';
import {
  COLUMN_FIELD_LABELS,
  COLUMN_FIELDS,
  getColumnName,
  type Column,
  type ColumnField,
} from '../../importExport/csv/columnFields';
import { holdsMoney } from '../../importExport/csv/guessColumns';
import { HEADER_SEARCH_ROW_COUNT, type Table } from '../../importExport/csv/readTable';
import { PickerSheet, type PickerOption } from '../PickerSheet';
import { Row } from '../Row';
import { useCellFormatter } from './useCellFormatter';

const FIELD_DESCRIPTIONS: Partial<Record<ColumnField, string>> = {
  totalPrice: 'For the row’s whole quantity',
  unitPrice: 'Multiplied by the quantity',
  totalWeight: 'For the row’s whole quantity',
  unitWeight: 'Multiplied by the quantity',
  donor: 'Year, make and model in one cell',
};

function listFieldOptions(column: Column): PickerOption<ColumnField>[] {
  const notesWarning = holdsMoney(column) ? 'Amounts in notes stay visible when you hide money' : undefined;
  // `price` is only ever a guess: a builder who picks a price field also says which kind it is.
  return COLUMN_FIELDS.filter((field) => field !== 'price' || field === column.field).map((field) => ({
    value: field,
    label: COLUMN_FIELD_LABELS[field],
    description: field === 'notes' ? notesWarning : FIELD_DESCRIPTIONS[field],
  }));
}

export function ColumnRow({ column, onChange }: { column: Column; onChange: (field: ColumnField) => void }) {
  const formatCell = useCellFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = column.header ? formatCell(column.header) : getColumnName(column);
  return (
    <>
      <Row
        aria-label={`${name} column: ${COLUMN_FIELD_LABELS[column.field]}`}
        title={name}
        subtitle={formatCell(column.samples[0] ?? '')}
        icon={column.field === 'ignored' ? 'remove-circle-outline' : 'checkmark'}
        tone={column.field === 'ignored' ? 'neutral' : 'success'}
        value={COLUMN_FIELD_LABELS[column.field]}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerSheet
          title={`Import “${name}” as`}
          options={listFieldOptions(column)}
          selectedValue={column.field}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function HeaderChoiceRow({ table, onChange }: { table: Table; onChange: (headerIndex: number) => void }) {
  const formatCell = useCellFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options: PickerOption<number>[] = [
    { value: -1, label: 'None' },
    ...table.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ rowNumber, cells }, index) => ({
      value: index,
      label: `Row ${rowNumber}`,
      description: formatCell(joinCells(cells)),
    })),
  ];
  return (
    <>
      <Row
        icon="text-outline"
        title="Column names"
        value={options.find(({ value }) => value === table.headerIndex)?.label}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerSheet
          title="Which row names the columns?"
          options={options}
          selectedValue={table.headerIndex}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
