import type { ProjectTabProps } from '../../navigation/routeTypes';

export function BoxesScreen(_props: ProjectTabProps) {
  return null;
}
