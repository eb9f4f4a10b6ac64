export const COLUMN_FIELD_LABELS = {
  ignored: 'Left out',
  name: 'Name',
  category: 'Category',
  status: 'Status',
  partNumber: 'Part number',
  supplier: 'Supplier',
  quantity: 'Quantity',
  totalPrice: 'Total price',
  unitPrice: 'Price each',
  price: 'Price',
  currency: 'Currency',
  totalWeight: 'Total weight',
  unitWeight: 'Weight each',
  installDate: 'Install date',
  box: 'Box',
  donor: 'Donor vehicle',
  donorYear: 'Donor year',
  donorMake: 'Donor make',
  donorModel: 'Donor model',
  donorVin: 'Donor VIN',
  donorChassisNumber: 'Donor chassis number',
  notes: 'Notes',
};

/** What a column is imported as. `price` is a price whose header does not say whether it is for one item. */
export type ColumnField = keyof typeof COLUMN_FIELD_LABELS;
export const COLUMN_FIELDS = Object.keys(COLUMN_FIELD_LABELS) as ColumnField[];

export const PRICE_FIELDS: ColumnField[] = ['totalPrice', 'price', 'unitPrice'];

export interface Column {
  /** The position of its cell in each row. */
  index: number;
  header: string;
  /** Its first non-empty values. */
  samples: string[];
  field: ColumnField;
}

export function findColumn(columns: Column[], field: ColumnField): Column | undefined {
  return columns.find((column) => column.field === field);
}

/** Returns the field for a column that lost `field` to another. Notes cannot be hidden, so no price goes there. */
function getFallbackField(field: ColumnField): ColumnField {
  return PRICE_FIELDS.includes(field) ? 'ignored' : 'notes';
}

/** Maps the column at `columnIndex` to `field`, and takes `field` from the column that had it. */
export function assignColumnField(columns: Column[], columnIndex: number, field: ColumnField): Column[] {
  const isExclusive = field !== 'notes' && field !== 'ignored';
  return columns.map((column) => {
    if (column.index === columnIndex) return { ...column, field };
    const isReplaced = column.field === field || (column.field === 'price' && PRICE_FIELDS.includes(field));
    return isExclusive && isReplaced ? { ...column, field: getFallbackField(field) } : column;
  });
}

export function getColumnName({ header, index }: Column): string {
  return header || `Column ${index + 1}`;
}
