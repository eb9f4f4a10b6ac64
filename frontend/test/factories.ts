import { listCategories } from '../src/db/categories';
import type { Database } from '../src/db/database';
import { createPart } from '../src/db/parts';
import { createProject } from '../src/db/projects';
import { createRecord } from '../src/db/saveRecords';
import type { ProjectInput } from '../src/domain/forms/projectForm';
import type { FieldsOf } from '../src/domain/records';

export function insertProject(database: Database, overrides: Partial<ProjectInput> = {}) {
  const input: ProjectInput = {
    name: 'Red Rambler',
    type: 'car',
    year: null,
    make: null,
    model: null,
    vin: null,
    chassisNumber: null,
    notes: '',
    ...overrides,
  };
  return database.write((transaction) => createProject(transaction, input));
}

export function buildPartFields(projectId: string, overrides: Partial<FieldsOf<'part'>> = {}): FieldsOf<'part'> {
  return {
    projectId,
    categoryId: null,
    donorId: null,
    boxId: null,
    name: 'Alternator',
    status: 'on_hand',
    partNumber: null,
    supplier: null,
    quantity: 1,
    priceCents: null,
    currency: 'USD',
    weightGrams: null,
    installDate: null,
    notes: '',
    ...overrides,
  };
}

export function insertPart(database: Database, projectId: string, overrides: Partial<FieldsOf<'part'>> = {}) {
  return database.write((transaction) => createPart(transaction, buildPartFields(projectId, overrides)));
}

export function insertDonor(database: Database, projectId: string, overrides: Partial<FieldsOf<'donor'>> = {}) {
  const fields = {
    projectId,
    year: 1969,
    make: 'Marlin',
    model: 'Coupe',
    vin: null,
    chassisNumber: null,
    notes: '',
    ...overrides,
  };
  return database.write((transaction) => createRecord(transaction, 'donor', fields));
}

export function insertBox(database: Database, projectId: string, overrides: Partial<FieldsOf<'box'>> = {}) {
  return database.write((transaction) =>
    createRecord(transaction, 'box', { projectId, name: 'Box 1', location: null, ...overrides }),
  );
}

export async function getCategoryId(database: Database, projectId: string, name: string) {
  const categories = await database.read((reader) => listCategories(reader, projectId));
  const category = categories.find((candidate) => candidate.name === name);
  if (!category) throw new Error(`Project ${projectId} has no category named "${name}"`);
  return category.id;
}
