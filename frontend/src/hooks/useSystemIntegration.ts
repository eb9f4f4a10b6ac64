import { useEffect } from 'react';

import type { Reader } from '../db/database';
import { getProjectProgress } from '../db/projectProgress';
import { listProjects } from '../db/projects';
import { createProjectLink, createWidgetContent, EMPTY_WIDGET_CONTENT } from '../domain/widgetContent';
import { useSetting } from '../store/settingsStore';
import { widgetTheme } from '../theme/widgetTheme';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useFormatters } from './useFormatters';
import { useServices } from './useServices';

async function readSystemContent(reader: Reader, activeProjectId: string | null) {
  const projects = await listProjects(reader);
  const project = projects.find(({ id }) => id === activeProjectId);
  return {
    searchItems: projects.map((item) => ({ ...createProjectLink(item), isActive: item === project })),
    activeProject: project
      ? { link: createProjectLink(project), progress: await getProjectProgress(reader, project.id) }
      : null,
  };
}

/** Keeps the home-screen widget and system search equal to the database. */
export function useSystemIntegration(): void {
  const { homeWidget, systemSearch } = useServices();
  const formatters = useFormatters();
  const activeProjectId = useSetting('activeProjectId');
  const query = useDatabaseQuery(['systemContent', activeProjectId], (reader) =>
    readSystemContent(reader, activeProjectId),
  );
  // The query keeps the identity of each value that a commit did not change, so its effect does not run again.
  const { searchItems, activeProject } = query.data ?? {};

  useEffect(() => {
    if (activeProject === undefined) return;
    const content = activeProject
      ? createWidgetContent(activeProject.link, activeProject.progress, formatters)
      : EMPTY_WIDGET_CONTENT;
    homeWidget
      .update({ content, theme: widgetTheme })
      .catch((error: unknown) => console.warn('homeWidget.update failed', error));
  }, [homeWidget, activeProject, formatters]);

  useEffect(() => {
    if (searchItems === undefined) return;
    systemSearch
      .replaceItems(searchItems)
      .catch((error: unknown) => console.warn('systemSearch.replaceItems failed', error));
  }, [systemSearch, searchItems]);
}
