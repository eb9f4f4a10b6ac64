import { createRecords } from '@fendertag/frontend/src/db/saveRecords';
import { toCalendarDate } from '@fendertag/frontend/src/domain/calendarDate';
import { suggestClearanceResult } from '@fendertag/frontend/src/domain/clearance';
import type { FieldsOf } from '@fendertag/frontend/src/domain/records';
import { TASK_PRIORITIES } from '@fendertag/frontend/src/domain/tasks';
import { addDays } from 'date-fns/addDays';

import type { LargeContext } from './largeContext';

const DEFAULT_RECORD_COUNT = 10;
const NEEDED_ITEMS = ['Bolts', 'Gasket', 'Thread locker', 'Primer', 'Hose clamps', 'Grease'];

function generateCheck({ transaction, random, projectId, parts }: LargeContext): FieldsOf<'clearanceCheck'> {
  const [partA, partB] = [random.pickItem(parts), random.pickItem(parts)];
  const lengths = { valueMm: random.nextInteger(300) / 10, minMm: 5 + random.nextInteger(10) };
  return {
    projectId,
    pointA: partA.name,
    pointB: partB.name,
    ...lengths,
    result: suggestClearanceResult(lengths),
    isResultOverridden: false,
    partIds: [...new Set([partA.id, partB.id])],
    notes: '',
    measuredAt: toCalendarDate(addDays(transaction.now, -random.nextInteger(700))),
  };
}

/** The column and status follow from `index`, so that every column has open tasks whatever the seed. */
function generateTask({ transaction, random, projectId, parts }: LargeContext, index: number): FieldsOf<'task'> {
  const part = random.pickItem(parts);
  return {
    projectId,
    title: `Install ${part.name}`,
    priority: TASK_PRIORITIES[index % TASK_PRIORITIES.length] ?? 'road_worthy',
    status: index % 4 === 3 ? 'done' : 'open',
    milestoneDate: toCalendarDate(addDays(transaction.now, random.nextInteger(400) - 10)),
    partIds: [part.id],
    neededItems: NEEDED_ITEMS.slice(random.nextInteger(NEEDED_ITEMS.length)).map((text) => ({ text, done: false })),
  };
}

function generateReminder({ transaction, random, projectId, parts }: LargeContext): FieldsOf<'reminder'> {
  const part = random.pickItem(parts);
  const fireAt = addDays(transaction.now, random.nextInteger(700) - 350).toISOString();
  return { projectId, title: `Check on ${part.name}`, fireAt, partId: part.id, taskId: null };
}

/** Reads the parameters `checkCount`, `taskCount` and `reminderCount`. */
export async function seedLargePlanning(context: LargeContext): Promise<void> {
  const { transaction, parameters, parts } = context;
  if (parts.length === 0) return;

  function generateList<Fields>(
    generate: (context: LargeContext, index: number) => Fields,
    length = DEFAULT_RECORD_COUNT,
  ) {
    return Array.from({ length }, (_, index) => generate(context, index));
  }

  await createRecords(transaction, 'clearanceCheck', generateList(generateCheck, parameters.checkCount));
  await createRecords(transaction, 'task', generateList(generateTask, parameters.taskCount));
  await createRecords(transaction, 'reminder', generateList(generateReminder, parameters.reminderCount));
}
