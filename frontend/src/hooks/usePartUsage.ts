import { getPartUsage, type PartUsage } from '../db/partUsage';
import { usePagedQuery } from './useDatabaseQuery';
import { useServices } from './useServices';

function countLargestGroup({ checks, diagrams, tasks, reminders }: PartUsage): number {
  return Math.max(checks.length, diagrams.length, tasks.length, reminders.length);
}

export function usePartUsage(projectId: string, partId: string) {
  const { clock } = useServices();
  return usePagedQuery(
    ['partUsage', projectId, partId],
    async (reader, limit) => {
      const usage = await getPartUsage(reader, { partId, projectId, now: clock.getNow() }, limit);
      return { ...usage, hasReachedLimit: countLargestGroup(usage) === limit };
    },
    (usage) => countLargestGroup(usage),
  );
}
