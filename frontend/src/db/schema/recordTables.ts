import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { ClearanceCheck, FieldChange, Modification, Part, PhotoFolder, Project, Task } from '../../domain/records';

// Synced tables have no foreign keys, because a pull can deliver a child before its parent.

const baseColumns = {
  id: text().primaryKey(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  changeId: text().notNull(),
  deletedAt: text(),
  // Derived from the record's text on every write, and never synced.
  sortKey: text().notNull(),
  searchTitle: text().notNull(),
  searchText: text().notNull(),
};

const projectColumns = { ...baseColumns, projectId: text().notNull() };
const vehicleColumns = { year: integer(), vin: text(), chassisNumber: text(), notes: text().notNull() };

/** Lets the Trash list the deleted rows of a large table without a full scan. */
function createDeletedIndex(name: string, deletedAt: SQLiteColumn) {
  return index(name)
    .on(deletedAt)
    .where(sql`deletedAt IS NOT NULL`);
}

/** Lets search skip the rows without text, in tables where those are the majority. */
function createSearchIndex(name: string, searchText: SQLiteColumn) {
  return index(name)
    .on(searchText)
    .where(sql`searchText > ''`);
}

export const projects = sqliteTable('projects', {
  ...baseColumns,
  name: text().notNull(),
  type: text().$type<Project['type']>().notNull(),
  make: text(),
  model: text(),
  coverPhotoId: text(),
  ...vehicleColumns,
});

export const categories = sqliteTable(
  'categories',
  { ...projectColumns, name: text().notNull(), sortOrder: integer().notNull() },
  (table) => [index('categoriesByProject').on(table.projectId)],
);

export const donors = sqliteTable(
  'donors',
  { ...projectColumns, make: text().notNull(), model: text().notNull(), ...vehicleColumns },
  (table) => [index('donorsByProject').on(table.projectId)],
);

export const boxes = sqliteTable('boxes', { ...projectColumns, name: text().notNull(), location: text() }, (table) => [
  index('boxesByProject').on(table.projectId, table.deletedAt, table.sortKey),
]);

export const parts = sqliteTable(
  'parts',
  {
    ...projectColumns,
    categoryId: text(),
    donorId: text(),
    boxId: text(),
    name: text().notNull(),
    status: text().$type<Part['status']>().notNull(),
    partNumber: text(),
    supplier: text(),
    quantity: real().notNull(),
    priceCents: integer(),
    currency: text().notNull(),
    weightGrams: integer(),
    installDate: text(),
    notes: text().notNull(),
  },
  (table) => [
    // Covers `aggregateParts` in its GROUP BY order, and lets the list sort by name without reading table rows.
    index('partsForTotals').on(
      table.projectId,
      table.deletedAt,
      table.categoryId,
      table.currency,
      table.status,
      table.priceCents,
      table.weightGrams,
      table.sortKey,
      table.id,
    ),
    index('partsByDonor').on(table.donorId, table.deletedAt, table.projectId, table.sortKey),
    index('partsByBox').on(table.boxId, table.deletedAt, table.projectId, table.sortKey),
    index('partsBySupplier').on(table.supplier, table.deletedAt, table.projectId),
    createDeletedIndex('partsInTrash', table.deletedAt),
  ],
);

export const modifications = sqliteTable(
  'modifications',
  {
    ...projectColumns,
    partId: text().notNull(),
    kind: text().$type<Modification['kind']>().notNull(),
    date: text().notNull(),
    description: text().notNull(),
    fieldChanges: text({ mode: 'json' }).$type<FieldChange[]>().notNull(),
  },
  (table) => [
    index('modificationsByPart').on(table.partId, table.date, table.createdAt),
    index('modificationsByProject').on(table.projectId, table.date, table.createdAt),
    createSearchIndex('modificationsForSearch', table.searchText),
    createDeletedIndex('modificationsInTrash', table.deletedAt),
  ],
);

export const clearanceChecks = sqliteTable(
  'clearanceChecks',
  {
    ...projectColumns,
    pointA: text().notNull(),
    pointB: text().notNull(),
    valueMm: real().notNull(),
    minMm: real(),
    result: text().$type<ClearanceCheck['result']>().notNull(),
    isResultOverridden: integer({ mode: 'boolean' }).notNull(),
    partIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    measuredAt: text().notNull(),
    notes: text().notNull(),
  },
  (table) => [index('clearanceChecksByProject').on(table.projectId, table.deletedAt, table.measuredAt)],
);

export const photoFolders = sqliteTable(
  'photoFolders',
  { ...projectColumns, kind: text().$type<PhotoFolder['kind']>().notNull(), refId: text(), name: text().notNull() },
  (table) => [index('photoFoldersByProject').on(table.projectId), index('photoFoldersByOwner').on(table.refId)],
);

export const photos = sqliteTable(
  'photos',
  {
    ...projectColumns,
    folderId: text().notNull(),
    takenAt: text().notNull(),
    caption: text(),
    width: integer().notNull(),
    height: integer().notNull(),
  },
  (table) => [
    index('photosByProject').on(table.projectId, table.deletedAt, table.takenAt, table.id, table.folderId),
    index('photosByFolder').on(table.folderId, table.deletedAt, table.takenAt, table.id),
    createSearchIndex('photosForSearch', table.searchText),
    createDeletedIndex('photosInTrash', table.deletedAt),
  ],
);

export const diagrams = sqliteTable('diagrams', { ...projectColumns, name: text().notNull() }, (table) => [
  index('diagramsByProject').on(table.projectId),
]);

const diagramColumns = { ...projectColumns, diagramId: text().notNull() };

export const diagramComponents = sqliteTable(
  'diagramComponents',
  {
    ...diagramColumns,
    label: text().notNull(),
    x: real().notNull(),
    y: real().notNull(),
    pinCount: integer().notNull(),
    pinLabels: text({ mode: 'json' }).$type<string[]>().notNull(),
    partId: text(),
  },
  (table) => [
    index('diagramComponentsByDiagram').on(table.diagramId),
    index('diagramComponentsByPart').on(table.partId),
  ],
);

export const wires = sqliteTable(
  'wires',
  {
    ...diagramColumns,
    fromComponentId: text().notNull(),
    fromPin: integer().notNull(),
    toComponentId: text().notNull(),
    toPin: integer().notNull(),
    color: text().notNull(),
    stripeColor: text(),
    gauge: text(),
    label: text(),
  },
  (table) => [
    index('wiresByDiagram').on(table.diagramId),
    index('wiresByFromComponent').on(table.fromComponentId),
    index('wiresByToComponent').on(table.toComponentId),
  ],
);

export const canvasNotes = sqliteTable(
  'canvasNotes',
  { ...diagramColumns, x: real().notNull(), y: real().notNull(), text: text().notNull() },
  (table) => [index('canvasNotesByDiagram').on(table.diagramId)],
);

export const tasks = sqliteTable(
  'tasks',
  {
    ...projectColumns,
    title: text().notNull(),
    priority: text().$type<Task['priority']>().notNull(),
    status: text().$type<Task['status']>().notNull(),
    milestoneDate: text(),
    partIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    neededItems: text({ mode: 'json' }).$type<Task['neededItems']>().notNull(),
  },
  (table) => [index('tasksByProject').on(table.projectId, table.deletedAt, table.priority, table.status)],
);

export const reminders = sqliteTable(
  'reminders',
  { ...projectColumns, title: text().notNull(), fireAt: text().notNull(), partId: text(), taskId: text() },
  (table) => [
    index('remindersByProject').on(table.projectId),
    index('remindersByPart').on(table.partId),
    index('remindersByFireAt').on(table.fireAt),
  ],
);

export const RECORD_TABLES = {
  project: projects,
  category: categories,
  donor: donors,
  box: boxes,
  part: parts,
  modification: modifications,
  clearanceCheck: clearanceChecks,
  photoFolder: photoFolders,
  photo: photos,
  diagram: diagrams,
  diagramComponent: diagramComponents,
  wire: wires,
  canvasNote: canvasNotes,
  task: tasks,
  reminder: reminders,
};

export type RecordTable = (typeof RECORD_TABLES)[keyof typeof RECORD_TABLES];
