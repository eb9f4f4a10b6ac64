import { desc } from 'drizzle-orm';

import type { ProjectInput } from '../domain/forms/projectForm';
import { CATEGORY_PRESETS, findMissingNames } from '../domain/projectTypes';
import type { Project } from '../domain/records';
import { createCategories, listCategories } from './categories';
import { isLive } from './conditions';
import type { Reader, Transaction } from './database';
import { selectRecords } from './readRecords';
import { createRecord, updateRecord } from './saveRecords';
import { projects } from './schema/recordTables';

export function listProjects(reader: Reader): Promise<Project[]> {
  return selectRecords(reader, 'project', {
    where: isLive('project'),
    orderBy: [desc(projects.createdAt), projects.id],
  });
}

async function addMissingDefaultCategories(transaction: Transaction, project: Project): Promise<void> {
  const missingNames = findMissingNames(
    CATEGORY_PRESETS[project.type].defaults,
    await listCategories(transaction, project.id),
  );
  await createCategories(transaction, project.id, missingNames);
}

export async function createProject(transaction: Transaction, input: ProjectInput): Promise<Project> {
  const project = await createRecord(transaction, 'project', { ...input, coverPhotoId: null });
  await addMissingDefaultCategories(transaction, project);
  return project;
}

export async function updateProject(
  transaction: Transaction,
  projectId: string,
  changes: Partial<ProjectInput>,
  { addDefaultCategories }: { addDefaultCategories: boolean },
): Promise<Project> {
  const project = await updateRecord(transaction, 'project', projectId, changes);
  if (addDefaultCategories) await addMissingDefaultCategories(transaction, project);
  return project;
}
