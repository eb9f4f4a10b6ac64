import type { TaskPriority } from '../../domain/tasks';
import type { IconName } from '../Icon';

export const PRIORITY_ICONS: Record<TaskPriority, IconName> = {
  road_worthy: 'speedometer-outline',
  show_worthy: 'trophy-outline',
  nice_to_have: 'sparkles-outline',
};
