import type { BoxSummary } from '../../db/boxes';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { Tag } from '../Badge';
import { IconSquare } from '../IconSquare';
import { Row } from '../Row';

export function BoxRow({ box, onPress }: { box: BoxSummary; onPress: () => void }) {
  const { formatCount, formatNumber } = useFormatters();
  const { isSingleColumn } = useLayout();
  const { name, location, partCount, partNames } = box;
  const countText = partCount === 0 ? 'Empty' : formatCount(partCount, 'part');
  const namesText = partNames.join(', ');
  const unnamedCount = partCount - partNames.length;
  return (
    <Row
      testID="box-row"
      leading={<IconSquare icon="cube-outline" tone={partCount === 0 ? 'neutral' : 'primary'} size="thumbnail" />}
      title={name}
      subtitle={joinDetails(location, isSingleColumn && countText)}
      caption={namesText && unnamedCount > 0 ? `${namesText} and ${formatNumber(unnamedCount)} more` : namesText}
      trailing={isSingleColumn ? null : <Tag label={countText} />}
      onPress={onPress}
    />
  );
}
