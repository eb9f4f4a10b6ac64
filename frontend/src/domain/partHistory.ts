import { getPartPrice } from './money';
import type { FieldChange, FieldsOf } from './records';

/** The names of live categories, donors and boxes, by record id. */
export type ReferenceNames = ReadonlyMap<string, string>;

/**
 * Lists the fields that differ between two versions of a part. `oldPart` is null for a new part.
 * A reference whose id is missing from `referenceNames` reads as null.
 */
export function diffParts(
  oldPart: FieldsOf<'part'> | null,
  newPart: FieldsOf<'part'>,
  referenceNames: ReferenceNames,
): FieldChange[] {
  function getReference(id: string | null) {
    const name = id === null ? undefined : referenceNames.get(id);
    return id === null || name === undefined ? null : { id, name };
  }

  function getValues<Value>(getValue: (part: FieldsOf<'part'>) => Value) {
    return { oldValue: oldPart && getValue(oldPart), newValue: getValue(newPart) };
  }

  const candidates: FieldChange[] = [
    { field: 'status', ...getValues((part) => part.status) },
    { field: 'name', ...getValues((part) => part.name) },
    { field: 'category', ...getValues((part) => getReference(part.categoryId)) },
    { field: 'donor', ...getValues((part) => getReference(part.donorId)) },
    { field: 'box', ...getValues((part) => getReference(part.boxId)) },
    { field: 'partNumber', ...getValues((part) => part.partNumber) },
    { field: 'supplier', ...getValues((part) => part.supplier) },
    { field: 'quantity', ...getValues((part) => part.quantity) },
    { field: 'price', ...getValues(getPartPrice) },
    { field: 'weightGrams', ...getValues((part) => part.weightGrams) },
    { field: 'installDate', ...getValues((part) => part.installDate) },
    { field: 'notes', ...getValues((part) => part.notes || null) },
  ];
  return candidates.filter(({ oldValue, newValue }) => JSON.stringify(oldValue) !== JSON.stringify(newValue));
}

/** A part always has a name, so only the entry that created it has a name without an old value. */
export function isCreationEntry(fieldChanges: FieldChange[]): boolean {
  return fieldChanges.some((change) => change.field === 'name' && change.oldValue === null);
}
