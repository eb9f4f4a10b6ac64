import { and, eq, inArray, isNull } from 'drizzle-orm';

import type { ClearanceCheck, Diagram, Task } from '../domain/records';
import { CLEARANCE_ORDER } from './clearanceChecks';
import { isLiveInProject } from './conditions';
import type { Reader } from './database';
import { includesPartId } from './linkedParts';
import { selectRecords } from './readRecords';
import { listReminders, type ReminderSummary } from './reminders';
import { clearanceChecks, diagramComponents, diagrams, reminders, tasks } from './schema/recordTables';
import { TASK_ORDER } from './tasks';

/** The live records that refer to one part. */
export interface PartUsage {
  checks: ClearanceCheck[];
  diagrams: Diagram[];
  tasks: Task[];
  reminders: ReminderSummary[];
}

/** Returns up to `limit` records of each type. */
export async function getPartUsage(
  reader: Reader,
  { partId, projectId, now }: { partId: string; projectId: string; now: Date },
  limit: number,
): Promise<PartUsage> {
  const diagramIds = reader.orm
    .select({ diagramId: diagramComponents.diagramId })
    .from(diagramComponents)
    .where(and(eq(diagramComponents.partId, partId), isNull(diagramComponents.deletedAt)));
  return {
    checks: await selectRecords(reader, 'clearanceCheck', {
      where: and(isLiveInProject(clearanceChecks, projectId), includesPartId(clearanceChecks.partIds, partId)),
      orderBy: CLEARANCE_ORDER,
      limit,
    }),
    diagrams: await selectRecords(reader, 'diagram', {
      where: and(isLiveInProject(diagrams, projectId), inArray(diagrams.id, diagramIds)),
      orderBy: [diagrams.sortKey],
      limit,
    }),
    tasks: await selectRecords(reader, 'task', {
      where: and(isLiveInProject(tasks, projectId), includesPartId(tasks.partIds, partId)),
      orderBy: TASK_ORDER,
      limit,
    }),
    reminders: await listReminders(reader, now, { where: eq(reminders.partId, partId), limit }),
  };
}
