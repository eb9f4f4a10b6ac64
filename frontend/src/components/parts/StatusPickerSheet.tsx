import { PART_STATUS_LABELS, PART_STATUSES, type PartStatus } from '../../domain/partStatus';
import { PickerSheet } from '../PickerSheet';
import { STATUS_ICONS } from './statusStyles';

interface StatusPickerSheetProps {
  selectedValue?: PartStatus;
  onSelect: (status: PartStatus) => unknown;
  onClose: () => void;
}

const STATUS_OPTIONS = PART_STATUSES.map((status) => ({
  value: status,
  label: PART_STATUS_LABELS[status],
  icon: STATUS_ICONS[status],
}));

export function StatusPickerSheet(props: StatusPickerSheetProps) {
  return <PickerSheet title="Status" options={STATUS_OPTIONS} {...props} />;
}
