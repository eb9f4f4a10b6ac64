import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { ProjectMenu } from '../../components/projects/ProjectMenu';
import { DeletedState } from '../../components/QueryView';
import { BrandScreen } from '../../components/Screen';
import { PROJECT_TYPE_LABELS } from '../../domain/projectTypes';
import { formatVehicleName } from '../../domain/vehicle';
import { useRecord } from '../../hooks/useRecord';
import { useUpdateSettings } from '../../hooks/useSettings';
import { useSetting } from '../../store/settingsStore';

/** The header around a project's tabs. Opening it, by any route, makes the project the active build. */
export function ProjectHomeScreen({ projectId, children }: { projectId: string; children: ReactNode }) {
  const project = useRecord('project', projectId).data;
  const updateSettings = useUpdateSettings();
  const isActive = useSetting('activeProjectId') === projectId;
  const needsActivation = useIsFocused() && Boolean(project) && !isActive;

  const activateProject = useEffectEvent(() => void updateSettings({ activeProjectId: projectId }));
  useEffect(() => {
    if (needsActivation) activateProject();
  }, [needsActivation]);

  return (
    <BrandScreen
      hasBackButton
      overline={project ? formatVehicleName(project) || PROJECT_TYPE_LABELS[project.type] : ''}
      title={project?.name ?? ''}
      headerActions={project && <ProjectMenu project={project} />}
    >
      {project === null ? <DeletedState recordLabel="build" /> : children}
    </BrandScreen>
  );
}
