import type { RecordType } from '../domain/records';
import type { IconName } from './Icon';

export const RECORD_ICONS: Record<RecordType, IconName> = {
  project: 'car-sport-outline',
  category: 'albums-outline',
  donor: 'car-outline',
  box: 'cube-outline',
  part: 'construct-outline',
  modification: 'time-outline',
  clearanceCheck: 'resize-outline',
  photoFolder: 'folder-outline',
  photo: 'image-outline',
  diagram: 'git-network-outline',
  diagramComponent: 'hardware-chip-outline',
  wire: 'git-commit-outline',
  canvasNote: 'document-text-outline',
  task: 'clipboard-outline',
  reminder: 'alarm-outline',
};
