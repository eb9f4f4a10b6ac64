import { memo } from 'react';

import type { PartSummary } from '../../db/partSummaries';
import { getPartPrice } from '../../domain/money';
import { PART_STATUS_LABELS } from '../../domain/partStatus';
import { joinDetails } from '../../domain/text';
import { formatVehicleName } from '../../domain/vehicle';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { createStyles } from '../../theme/createStyles';
import { TONES } from '../../theme/palettes';
import { MoneyText } from '../MoneyText';
import { Row } from '../Row';
import { SelectionMark } from '../SelectionMark';
import { VerticalStack } from '../Stack';
import { Text } from '../Text';
import { PartThumbnail } from './PartThumbnail';
import { StatusBadge } from './StatusBadge';
import { STATUS_TONES } from './statusStyles';

interface PartRowProps {
  part: PartSummary;
  /** Makes the row a checkbox when defined. */
  isSelected?: boolean;
  onPress: (partId: string) => void;
  onLongPress?: (partId: string) => void;
}

export function describePartOrigin({ donor, partNumber, supplier, box }: PartSummary): string {
  return donor ? joinDetails(formatVehicleName(donor), box?.name) : joinDetails(partNumber, box?.name ?? supplier);
}

export const PartRow = memo(function PartRow({ part, isSelected, onPress, onLongPress }: PartRowProps) {
  const styles = useStyles();
  const { formatMoney, formatNumber } = useFormatters();
  const { isSingleColumn, isCompact } = useLayout();
  const price = getPartPrice(part);
  const statusText = (
    <Text variant="detail" color={TONES[STATUS_TONES[part.status]].content}>
      {joinDetails(PART_STATUS_LABELS[part.status], part.box?.name)}
    </Text>
  );
  return (
    <Row
      testID="part-row"
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      title={part.quantity === 1 ? part.name : `${part.name} × ${formatNumber(part.quantity)}`}
      subtitle={isSingleColumn ? statusText : describePartOrigin(part)}
      caption={price && isCompact ? formatMoney(price) : undefined}
      leading={isSelected === undefined ? <PartThumbnail part={part} /> : <SelectionMark isSelected={isSelected} />}
      trailing={
        <VerticalStack gap="tiny" style={styles.trailing}>
          {price && !isCompact && <MoneyText variant={isSingleColumn ? 'label' : 'row'} amounts={[price]} />}
          {!isSingleColumn && <StatusBadge status={part.status} />}
        </VerticalStack>
      }
      onPress={() => onPress(part.id)}
      onLongPress={onLongPress && (() => onLongPress(part.id))}
    />
  );
});

const useStyles = createStyles(({ sizes }) => ({
  trailing: { minHeight: sizes.thumbnail, alignItems: 'flex-end', justifyContent: 'center' },
}));
