import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PartFormValues } from '../../domain/forms/partForm';
import type { Part } from '../../domain/records';

// Device-local tables. Writing to them changes no record version, and they are never synced.

/** Small JSON values by key, such as the settings and the cached entitlement. */
export const localValues = sqliteTable('localValues', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});

/** Unsaved part forms, kept so that they survive the app being killed. */
export const partDrafts = sqliteTable('partDrafts', {
  /** The id of the part being edited, or of the project for a new part. */
  key: text().primaryKey(),
  projectId: text().notNull(),
  partId: text(),
  /** The part as it was when editing began, so that a resumed edit saves only what the builder changed. */
  initialPart: text({ mode: 'json' }).$type<Part>(),
  formValues: text({ mode: 'json' }).$type<PartFormValues>().notNull(),
});
