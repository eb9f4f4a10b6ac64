import { z } from 'zod';

import { PART_STATUSES } from './partStatus';
import { PROJECT_TYPES } from './projectTypes';

// The stored shape of every synced record. These schemas are the source of the record types,
// and validate records that arrive from sync or a backup. Rules for typed input are in `forms/`.

/** Ids are used in file names and URLs, so they hold no path or query characters. */
const id = z.string().regex(/^[\w-]{1,80}$/);
const timestamp = z.iso.datetime({ precision: 3 });
const calendarDate = z.iso.date();
const optionalText = z.string().nullable();
const currency = z.string().regex(/^[A-Z]{3}$/);
const hexColor = z.string().regex(/^#[0-9A-Fa-f]{6}$/);

const baseRecord = z.object({
  id,
  createdAt: timestamp,
  updatedAt: timestamp,
  changeId: id,
  deletedAt: timestamp.nullable(),
});
const projectRecord = baseRecord.extend({ projectId: id });

const vehicleShape = {
  year: z.int().nullable(),
  make: optionalText,
  model: optionalText,
  vin: optionalText,
  chassisNumber: optionalText,
  notes: z.string(),
};

function createChangeSchema<const Field extends string, Value extends z.ZodType>(fields: Field[], value: Value) {
  return z.object({ field: z.literal(fields), oldValue: value.nullable(), newValue: value.nullable() });
}

export const fieldChangeSchema = z.discriminatedUnion('field', [
  createChangeSchema(['name', 'partNumber', 'supplier', 'notes'], z.string()),
  createChangeSchema(['status'], z.enum(PART_STATUSES)),
  createChangeSchema(['quantity', 'weightGrams'], z.number()),
  createChangeSchema(['installDate'], calendarDate),
  createChangeSchema(['price'], z.object({ cents: z.int(), currency })),
  // The name is a snapshot, so that the entry stays readable after a rename or a deletion.
  createChangeSchema(['category', 'donor', 'box'], z.object({ id, name: z.string() })),
]);

export const RECORD_SCHEMAS = {
  project: baseRecord.extend({
    name: z.string(),
    type: z.enum(PROJECT_TYPES),
    ...vehicleShape,
    coverPhotoId: id.nullable(),
  }),
  category: projectRecord.extend({ name: z.string(), sortOrder: z.int() }),
  donor: projectRecord.extend({ ...vehicleShape, make: z.string(), model: z.string() }),
  box: projectRecord.extend({ name: z.string(), location: optionalText }),
  part: projectRecord.extend({
    categoryId: id.nullable(),
    donorId: id.nullable(),
    boxId: id.nullable(),
    name: z.string(),
    status: z.enum(PART_STATUSES),
    partNumber: optionalText,
    supplier: optionalText,
    quantity: z.number().positive(),
    /** Minor units of `currency`, for the whole quantity. */
    priceCents: z.int().nonnegative().nullable(),
    currency,
    /** For the whole quantity. */
    weightGrams: z.int().nonnegative().nullable(),
    installDate: calendarDate.nullable(),
    notes: z.string(),
  }),
  modification: projectRecord.extend({
    partId: id,
    kind: z.enum(['manual', 'automatic']),
    date: calendarDate,
    description: z.string(),
    fieldChanges: z.array(fieldChangeSchema),
  }),
  clearanceCheck: projectRecord.extend({
    pointA: z.string(),
    pointB: z.string(),
    valueMm: z.number(),
    minMm: z.number().nullable(),
    result: z.enum(['pass', 'warning', 'fail']),
    isResultOverridden: z.boolean(),
    partIds: z.array(id),
    notes: z.string(),
    measuredAt: calendarDate,
  }),
  photoFolder: projectRecord.extend({
    kind: z.enum(['auto_project', 'auto_part', 'auto_donor', 'auto_clearance', 'custom']),
    /** The owner of an automatic folder; null for a custom folder. */
    refId: id.nullable(),
    /** Empty for an automatic folder, which shows its owner's current name. */
    name: z.string(),
  }),
  photo: projectRecord.extend({
    /** The folder also determines the part, donor or clearance check that the photo is attached to. */
    folderId: id,
    takenAt: timestamp,
    caption: optionalText,
    width: z.int().positive(),
    height: z.int().positive(),
  }),
  diagram: projectRecord.extend({ name: z.string() }),
  diagramComponent: projectRecord.extend({
    diagramId: id,
    label: z.string(),
    x: z.number(),
    y: z.number(),
    pinCount: z.int().min(1).max(128),
    /** Index 0 names pin 1. A missing or empty entry is an unnamed pin. */
    pinLabels: z.array(z.string()),
    partId: id.nullable(),
  }),
  wire: projectRecord.extend({
    diagramId: id,
    fromComponentId: id,
    fromPin: z.int().positive(),
    toComponentId: id,
    toPin: z.int().positive(),
    color: hexColor,
    stripeColor: hexColor.nullable(),
    gauge: optionalText,
    label: optionalText,
  }),
  canvasNote: projectRecord.extend({ diagramId: id, x: z.number(), y: z.number(), text: z.string() }),
  task: projectRecord.extend({
    title: z.string(),
    priority: z.enum(['road_worthy', 'show_worthy', 'nice_to_have']),
    status: z.enum(['open', 'done']),
    milestoneDate: calendarDate.nullable(),
    partIds: z.array(id),
    neededItems: z.array(z.object({ text: z.string(), done: z.boolean() })),
  }),
  reminder: projectRecord.extend({
    title: z.string(),
    fireAt: timestamp,
    partId: id.nullable(),
    taskId: id.nullable(),
  }),
};
