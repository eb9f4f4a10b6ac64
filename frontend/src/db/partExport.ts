import { groupByKey, indexById } from '../domain/collections';
import type { Donor, Part } from '../domain/records';
import type { SpreadsheetPart } from '../domain/spreadsheetPart';
import { listBoxes } from './boxes';
import { listCategories } from './categories';
import { isLiveInProject } from './conditions';
import type { Reader } from './database';
import { listDonors } from './donors';
import { selectRecords } from './readRecords';
import { parts } from './schema/recordTables';

function getDonorVehicle(donor: Donor | undefined): SpreadsheetPart['donor'] {
  if (!donor) return null;
  const { year, make, model, vin, chassisNumber } = donor;
  return { year, make, model, vin, chassisNumber };
}

/** Lists a project's parts by category and name, with those that have no category last. */
export async function listSpreadsheetParts(reader: Reader, projectId: string): Promise<SpreadsheetPart[]> {
  const categories = indexById(await listCategories(reader, projectId));
  const boxes = indexById(await listBoxes(reader, projectId));
  const donors = indexById(await listDonors(reader, projectId));
  const projectParts = await selectRecords(reader, 'part', {
    where: isLiveInProject(parts, projectId),
    orderBy: [parts.sortKey],
  });

  function resolveReferences(part: Part): SpreadsheetPart {
    return {
      name: part.name,
      categoryName: categories.get(part.categoryId ?? '')?.name ?? null,
      boxName: boxes.get(part.boxId ?? '')?.name ?? null,
      donor: getDonorVehicle(donors.get(part.donorId ?? '')),
      status: part.status,
      partNumber: part.partNumber,
      supplier: part.supplier,
      quantity: part.quantity,
      priceCents: part.priceCents,
      currency: part.currency,
      weightGrams: part.weightGrams,
      installDate: part.installDate,
      notes: part.notes,
    };
  }

  const partsByCategory = groupByKey(projectParts, (part) => categories.get(part.categoryId ?? ''));
  return [...categories.values(), undefined]
    .flatMap((category) => partsByCategory.get(category) ?? [])
    .map(resolveReferences);
}
