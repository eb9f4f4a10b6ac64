import type { ProjectTabProps } from '../../navigation/routeTypes';

export function ClearanceScreen(_props: ProjectTabProps) {
  return null;
}
