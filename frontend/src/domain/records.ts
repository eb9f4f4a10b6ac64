import type { z } from 'zod';

import { RECORD_SCHEMAS, type fieldChangeSchema } from './recordSchemas';

export type RecordType = keyof typeof RECORD_SCHEMAS;
type RecordsByType = { [Type in RecordType]: z.infer<(typeof RECORD_SCHEMAS)[Type]> };
export type RecordOf<Type extends RecordType> = RecordsByType[Type];

/** Every record type, owners before the records that they own. */
export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

/** A record with its type, as a union that narrows on `type`. */
export type TypedRecord<Types extends RecordType = RecordType> = {
  [Type in Types]: { type: Type; record: RecordOf<Type> };
}[Types];

/** The fields of a record that callers set; the write path sets the rest. */
export type FieldsOf<Type extends RecordType> = Omit<
  RecordOf<Type>,
  'id' | 'createdAt' | 'updatedAt' | 'changeId' | 'deletedAt'
>;

export type Project = RecordOf<'project'>;
export type Category = RecordOf<'category'>;
export type Donor = RecordOf<'donor'>;
export type Box = RecordOf<'box'>;
export type Part = RecordOf<'part'>;
export type Modification = RecordOf<'modification'>;
export type ClearanceCheck = RecordOf<'clearanceCheck'>;
export type PhotoFolder = RecordOf<'photoFolder'>;
export type Photo = RecordOf<'photo'>;
export type Diagram = RecordOf<'diagram'>;
export type DiagramComponent = RecordOf<'diagramComponent'>;
export type Wire = RecordOf<'wire'>;
export type CanvasNote = RecordOf<'canvasNote'>;
export type Task = RecordOf<'task'>;
export type Reminder = RecordOf<'reminder'>;

export type FieldChange = z.infer<typeof fieldChangeSchema>;

export function attachRecordType<Type extends RecordType>(type: Type, record: RecordOf<Type>): TypedRecord<Type> {
  return { type, record };
}

export function getProjectId(record: RecordOf<RecordType>): string {
  return 'projectId' in record ? record.projectId : record.id;
}
