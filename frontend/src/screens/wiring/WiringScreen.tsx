import type { ProjectTabProps } from '../../navigation/routeTypes';

export function WiringScreen(_props: ProjectTabProps) {
  return null;
}
