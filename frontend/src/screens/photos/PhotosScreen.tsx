import type { ProjectTabProps } from '../../navigation/routeTypes';

export function PhotosScreen(_props: ProjectTabProps) {
  return null;
}
