import { and, count, eq, isNotNull, sql } from 'drizzle-orm';

import type { ProjectProgress } from '../domain/widgetContent';
import { isLiveInProject } from './conditions';
import type { Reader } from './database';
import { parts, tasks } from './schema/recordTables';

/** The next milestone is the earliest date of an open task, so an overdue task stays until it is done. */
export async function getProjectProgress({ orm }: Reader, projectId: string): Promise<ProjectProgress> {
  const [counts = { partCount: 0, installedCount: 0 }] = await orm
    .select({
      partCount: count(),
      installedCount: sql<number>`count(*) FILTER (WHERE ${eq(parts.status, 'installed')})`,
    })
    .from(parts)
    .where(isLiveInProject(parts, projectId));
  const [nextMilestone = null] = await orm
    .select({ title: tasks.title, date: sql<string>`${tasks.milestoneDate}` })
    .from(tasks)
    .where(and(isLiveInProject(tasks, projectId), eq(tasks.status, 'open'), isNotNull(tasks.milestoneDate)))
    .orderBy(tasks.milestoneDate, tasks.sortKey)
    .limit(1);
  return { ...counts, nextMilestone };
}
