import { pickChangedFields } from '../domain/forms/changedFields';
import type { PartInput, Reference } from '../domain/forms/partForm';
import type { FieldsOf, Part } from '../domain/records';
import { createCategories } from './categories';
import type { Transaction } from './database';
import { deletePartDraft } from './partDrafts';
import { createPart, updateParts } from './parts';
import { attachPhotos } from './photos';
import { requireLiveRecord } from './readRecords';
import { createRecord } from './saveRecords';

// Saves a submitted part form: the part, its new photos, the records created from its pickers, and the end of its draft.

async function resolveReference<NewFields>(
  reference: Reference<NewFields>,
  createReferencedRecord: (newFields: NewFields) => Promise<{ id: string } | undefined>,
): Promise<string | null> {
  if (reference === null) return null;
  if ('id' in reference) return reference.id;
  return (await createReferencedRecord(reference.newFields))?.id ?? null;
}

async function resolvePartFields(
  transaction: Transaction,
  projectId: string,
  input: PartInput,
): Promise<FieldsOf<'part'>> {
  const { category, donor, box, photos, ...fields } = input;
  return {
    ...fields,
    projectId,
    categoryId: await resolveReference(
      category,
      async ({ name }) => (await createCategories(transaction, projectId, [name]))[0],
    ),
    donorId: await resolveReference(donor, (donorInput) =>
      createRecord(transaction, 'donor', { ...donorInput, projectId }),
    ),
    boxId: await resolveReference(box, ({ name }) =>
      createRecord(transaction, 'box', { projectId, name, location: null }),
    ),
  };
}

export async function createPartFromForm(transaction: Transaction, projectId: string, input: PartInput): Promise<Part> {
  await requireLiveRecord(transaction, 'project', projectId);
  const part = await createPart(transaction, await resolvePartFields(transaction, projectId, input));
  await attachPhotos(transaction, { type: 'part', id: part.id }, input.photos ?? []);
  await deletePartDraft(transaction, { projectId, partId: null });
  return part;
}

/** Saves the fields of `input` that differ from `initialPart`, the version that the form opened with. */
export async function updatePartFromForm(transaction: Transaction, initialPart: Part, input: PartInput): Promise<Part> {
  const { id: partId, projectId } = initialPart;
  const fields = await resolvePartFields(transaction, projectId, input);
  const changes = pickChangedFields(initialPart, fields);
  // priceCents is scaled by its currency, so a change to either saves both.
  const isPriceChanged = 'priceCents' in changes || 'currency' in changes;
  const price = isPriceChanged ? { priceCents: fields.priceCents, currency: fields.currency } : {};
  await updateParts(transaction, [partId], { ...changes, ...price });
  await attachPhotos(transaction, { type: 'part', id: partId }, input.photos ?? []);
  await deletePartDraft(transaction, { projectId, partId });
  return requireLiveRecord(transaction, 'part', partId);
}
