import { PART_STATUS_LABELS, type PartStatus } from '../../domain/partStatus';
import { Badge } from '../Badge';
import { STATUS_TONES } from './statusStyles';

export function StatusBadge({ status }: { status: PartStatus }) {
  return <Badge label={PART_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
