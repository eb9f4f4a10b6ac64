import { Icon } from './Icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size="largeIcon"
      color={isSelected ? 'primary' : 'onSurfaceVariant'}
    />
  );
}
