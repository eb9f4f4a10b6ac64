import type { CalendarDate } from './calendarDate';
import { buildRecordUrl } from './deepLinks';
import type { Formatters } from './formatters';
import { PROJECT_TYPE_LABELS } from './projectTypes';
import type { Project } from './records';
import { joinDetails } from './text';
import { formatVehicleName } from './vehicle';

/** All that the widget and system search may show of a project record. It has no VIN and no notes. */
export interface ProjectLink {
  url: string;
  title: string;
  subtitle: string;
}

export interface ProjectProgress {
  partCount: number;
  installedCount: number;
  nextMilestone: { title: string; date: CalendarDate } | null;
}

/** Display text only. No value is null or undefined, because iOS stores it in a property list. */
export interface WidgetContent extends ProjectLink {
  /** Absent in the empty state. */
  progress?: { installedPercent: number; partsText: string; milestoneTitle: string; milestoneDetail: string };
}

export const EMPTY_WIDGET_CONTENT: WidgetContent = {
  url: 'fendertag://',
  title: 'No active build',
  subtitle: 'Open a build in Fendertag to see it here.',
};

export function createProjectLink(project: Project): ProjectLink {
  return {
    url: buildRecordUrl('project', project.id),
    title: project.name,
    subtitle: formatVehicleName(project) || PROJECT_TYPE_LABELS[project.type],
  };
}

export function createWidgetContent(
  link: ProjectLink,
  { partCount, installedCount, nextMilestone }: ProjectProgress,
  { formatCount, formatDate }: Formatters,
): WidgetContent {
  const installedPercent = partCount === 0 ? 0 : Math.floor((100 * installedCount) / partCount);
  return {
    ...link,
    progress: {
      installedPercent,
      partsText:
        partCount === 0
          ? 'No parts yet'
          : joinDetails(formatCount(partCount, 'part'), `${installedPercent}% installed`),
      milestoneTitle: nextMilestone?.title ?? 'No milestone',
      milestoneDetail: nextMilestone ? formatDate(nextMilestone.date) : 'Set one on the Board',
    },
  };
}
