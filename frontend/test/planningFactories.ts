import type { Database } from '../src/db/database';
import { createRecord } from '../src/db/saveRecords';
import type { FieldsOf } from '../src/domain/records';

export function insertClearanceCheck(
  database: Database,
  projectId: string,
  overrides: Partial<FieldsOf<'clearanceCheck'>> = {},
) {
  const fields: FieldsOf<'clearanceCheck'> = {
    projectId,
    pointA: 'Pulley',
    pointB: 'fan shroud',
    valueMm: 11,
    minMm: 10,
    result: 'warning',
    isResultOverridden: false,
    partIds: [],
    notes: '',
    measuredAt: '2027-01-05',
    ...overrides,
  };
  return database.write((transaction) => createRecord(transaction, 'clearanceCheck', fields));
}

export function insertTask(database: Database, projectId: string, overrides: Partial<FieldsOf<'task'>> = {}) {
  const fields: FieldsOf<'task'> = {
    projectId,
    title: 'First start',
    priority: 'road_worthy',
    status: 'open',
    milestoneDate: null,
    partIds: [],
    neededItems: [],
    ...overrides,
  };
  return database.write((transaction) => createRecord(transaction, 'task', fields));
}

/** Returns the ISO timestamp of a local date and time, such as `2027-01-08T09:00`. */
export function toTimestamp(localDateTime: string) {
  return new Date(localDateTime).toISOString();
}

export function insertReminder(database: Database, projectId: string, overrides: Partial<FieldsOf<'reminder'>> = {}) {
  const fields: FieldsOf<'reminder'> = {
    projectId,
    title: 'Call the shop',
    fireAt: toTimestamp('2027-01-08T09:00'),
    partId: null,
    taskId: null,
    ...overrides,
  };
  return database.write((transaction) => createRecord(transaction, 'reminder', fields));
}
