import type { Transaction } from '@fendertag/frontend/src/db/database';
import { createRecords } from '@fendertag/frontend/src/db/saveRecords';
import { toCalendarDate } from '@fendertag/frontend/src/domain/calendarDate';
import { suggestClearanceResult } from '@fendertag/frontend/src/domain/clearance';
import { combineDateAndTime } from '@fendertag/frontend/src/domain/timeOfDay';
import { addDays } from 'date-fns/addDays';

import { BOAT_PLAN, RAMBLER_PLAN, type SamplePlan } from './samplePlans';
import type { SampleBuild, SampleContext } from './sampleTypes';

async function seedPlan(transaction: Transaction, { projectId, getPartId }: SampleBuild, plan: SamplePlan) {
  const getDate = (dayOffset: number) => toCalendarDate(addDays(transaction.now, dayOffset));

  await createRecords(
    transaction,
    'clearanceCheck',
    plan.checks.map(({ points: [pointA, pointB], valueMm, minMm, dayOffset, parts, override, notes = '' }) => ({
      projectId,
      pointA,
      pointB,
      valueMm,
      minMm,
      result: override ?? suggestClearanceResult({ valueMm, minMm }),
      isResultOverridden: override !== undefined,
      partIds: parts.map(getPartId),
      notes,
      measuredAt: getDate(dayOffset),
    })),
  );
  const tasks = await createRecords(
    transaction,
    'task',
    plan.tasks.map(({ title, priority, dayOffset, parts = [], items = {}, isDone }) => ({
      projectId,
      title,
      priority,
      status: isDone ? 'done' : 'open',
      milestoneDate: dayOffset === undefined ? null : getDate(dayOffset),
      partIds: parts.map(getPartId),
      neededItems: Object.entries(items).map(([text, done]) => ({ text, done })),
    })),
  );
  await createRecords(
    transaction,
    'reminder',
    plan.reminders.map(({ title, dayOffset, time, part, task }) => ({
      projectId,
      title,
      fireAt: combineDateAndTime(getDate(dayOffset), time).toISOString(),
      partId: part ? getPartId(part) : null,
      taskId: tasks.find((candidate) => candidate.title === task)?.id ?? null,
    })),
  );
}

export async function seedSamplePlanning({ transaction, rambler, boat }: SampleContext): Promise<void> {
  await seedPlan(transaction, rambler, RAMBLER_PLAN);
  await seedPlan(transaction, boat, BOAT_PLAN);
}
