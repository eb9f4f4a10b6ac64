import { listCategories } from '@fendertag/frontend/src/db/categories';
import type { Transaction } from '@fendertag/frontend/src/db/database';
import { createParts, updateParts } from '@fendertag/frontend/src/db/parts';
import { createProject } from '@fendertag/frontend/src/db/projects';
import { createRecords } from '@fendertag/frontend/src/db/saveRecords';
import { toCalendarDate } from '@fendertag/frontend/src/domain/calendarDate';
import type { Donor, FieldsOf, Part } from '@fendertag/frontend/src/domain/records';

import { backdateTransaction, type SampleBuild, type SampleBuildDefinition, type SamplePartRow } from './sampleTypes';

const GRAMS_PER_POUND = 453.59237;
const DAYS_BETWEEN_CATEGORIES = 23;
const DAYS_BETWEEN_INSTALLS = 14;

function createPartFields(
  row: SamplePartRow,
  projectId: string,
  categoryId: string,
  donors: Donor[],
): FieldsOf<'part'> {
  const [name, status, dollars, pounds, source, partNumber = null, quantity = 1] = row;
  const donor = donors.find(({ make }) => make === source);
  return {
    projectId,
    categoryId,
    donorId: donor?.id ?? null,
    boxId: null,
    name,
    status,
    partNumber,
    supplier: donor ? null : source || null,
    quantity,
    priceCents: dollars === null ? null : Math.round(dollars * 100),
    currency: 'USD',
    weightGrams: pounds === null ? null : Math.round(pounds * GRAMS_PER_POUND),
    installDate: null,
    notes: '',
  };
}

function requireId(record: { id: string } | undefined, name: string): string {
  if (!record) throw new Error(`The sample build has no record named "${name}"`);
  return record.id;
}

export async function seedBuild(transaction: Transaction, definition: SampleBuildDefinition): Promise<SampleBuild> {
  const firstDay = backdateTransaction(transaction, definition.startedDaysAgo);
  const { id: projectId } = await createProject(firstDay, definition.project);
  const donors = await createRecords(
    firstDay,
    'donor',
    definition.donors.map((donor) => ({ ...donor, projectId })),
  );

  const parts: Part[] = [];
  for (const [index, category] of (await listCategories(transaction, projectId)).entries()) {
    const rows = definition.partsByCategory[category.name] ?? [];
    const workDay = backdateTransaction(transaction, definition.startedDaysAgo - index * DAYS_BETWEEN_CATEGORIES);
    parts.push(
      ...(await createParts(
        workDay,
        rows.map((row) => createPartFields(row, projectId, category.id, donors)),
      )),
    );
  }

  const installedParts = parts.filter((part) => part.status === 'installed');
  for (const [index, part] of installedParts.entries()) {
    const workDay = backdateTransaction(transaction, (installedParts.length - index) * DAYS_BETWEEN_INSTALLS);
    await updateParts(workDay, [part.id], { installDate: toCalendarDate(workDay.now) });
  }

  return {
    projectId,
    getPartId: (partName) =>
      requireId(
        parts.find(({ name }) => name === partName),
        partName,
      ),
    getDonorId: (make) =>
      requireId(
        donors.find((donor) => donor.make === make),
        make,
      ),
  };
}
