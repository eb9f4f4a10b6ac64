import type { Formatters } from './formatters';
import { isCreationEntry } from './partHistory';
import { PART_STATUS_LABELS } from './partStatus';
import type { FieldChange, Modification } from './records';
import { joinDetails } from './text';

export interface ModificationText {
  title: string;
  details: string[];
}

const FIELD_LABELS: Record<FieldChange['field'], string> = {
  status: 'Status',
  name: 'Name',
  category: 'Category',
  donor: 'Donor',
  box: 'Box',
  partNumber: 'Part number',
  supplier: 'Supplier',
  quantity: 'Quantity',
  price: 'Price',
  weightGrams: 'Weight',
  installDate: 'Install date',
  notes: 'Notes',
};

function mapValues<Value>(
  { oldValue, newValue }: { oldValue: Value | null; newValue: Value | null },
  formatValue: (value: Value) => string,
) {
  return {
    oldText: oldValue === null ? null : formatValue(oldValue),
    newText: newValue === null ? null : formatValue(newValue),
  };
}

function formatValues(change: FieldChange, formatters: Formatters) {
  switch (change.field) {
    case 'name':
    case 'partNumber':
    case 'supplier':
      return mapValues(change, (text) => text);
    case 'notes':
      return mapValues(change, (text) => `“${text}”`);
    case 'status':
      return mapValues(change, (status) => PART_STATUS_LABELS[status]);
    case 'category':
    case 'donor':
    case 'box':
      return mapValues(change, (reference) => reference.name);
    case 'quantity':
      return mapValues(change, formatters.formatNumber);
    case 'price':
      return mapValues(change, formatters.formatMoney);
    case 'weightGrams':
      return mapValues(change, formatters.formatWeight);
    case 'installDate':
      return mapValues(change, formatters.formatDate);
  }
}

function describeChange(change: FieldChange, formatters: Formatters): string {
  const { oldText, newText } = formatValues(change, formatters);
  if (change.field === 'box') {
    if (oldText === null) return `Put in ${newText}`;
    return newText === null ? `Taken out of ${oldText}` : `Moved from ${oldText} to ${newText}`;
  }
  if (change.field === 'notes' && change.oldValue !== null && change.newValue?.startsWith(change.oldValue)) {
    return `Added to notes: “${change.newValue.slice(change.oldValue.length).trim()}”`;
  }

  const label = FIELD_LABELS[change.field];
  if (oldText === null) return `${label} set to ${newText}`;
  if (newText === null) return `${label} removed (was ${oldText})`;
  return change.field === 'status' ? `${oldText} → ${newText}` : `${label} ${oldText} → ${newText}`;
}

function describeCreation(fieldChanges: FieldChange[], formatters: Formatters): ModificationText {
  const texts = new Map(fieldChanges.map((change) => [change.field, formatValues(change, formatters).newText]));
  const donorName = texts.get('donor');
  return {
    title: donorName ? `Added, from ${donorName}` : 'Added',
    details: [joinDetails(texts.get('category'), texts.get('status'), texts.get('box'), texts.get('price'))],
  };
}

/** Renders a history entry with the current units, locale and money visibility. */
export function describeModification(
  { kind, description, fieldChanges }: Pick<Modification, 'kind' | 'description' | 'fieldChanges'>,
  formatters: Formatters,
): ModificationText {
  if (kind === 'manual') return { title: description, details: [] };
  if (isCreationEntry(fieldChanges)) return describeCreation(fieldChanges, formatters);
  const lines = fieldChanges.map((change) => describeChange(change, formatters));
  // Notes can run to pages, so they are never the title.
  if (fieldChanges[0]?.field === 'notes') return { title: 'Notes edited', details: lines };
  const [title = 'Edited', ...details] = lines;
  return { title, details };
}
