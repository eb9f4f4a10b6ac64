import type { ProjectTabProps } from '../../navigation/routeTypes';

export function BoardScreen(_props: ProjectTabProps) {
  return null;
}
