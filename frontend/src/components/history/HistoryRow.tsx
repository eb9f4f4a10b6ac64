import { View } from 'react-native';

import type { HistoryEntry } from '../../db/modifications';
import { describeModification } from '../../domain/historyText';
import { isCreationEntry } from '../../domain/partHistory';
import type { FieldChange } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/createStyles';
import { CardSegment, type RowPosition } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const FIELD_ICONS: Record<FieldChange['field'], IconName> = {
  status: 'flag',
  name: 'text',
  category: 'albums',
  donor: 'car',
  box: 'cube',
  partNumber: 'barcode',
  supplier: 'storefront',
  quantity: 'copy',
  price: 'pricetag',
  weightGrams: 'barbell',
  installDate: 'calendar',
  notes: 'document-text',
};

function getEntryIcon({ fieldChanges }: HistoryEntry): IconName {
  const [firstChange] = fieldChanges;
  if (!firstChange) return 'hammer';
  return isCreationEntry(fieldChanges) ? 'add' : FIELD_ICONS[firstChange.field];
}

interface HistoryRowProps {
  entry: HistoryEntry;
  position: RowPosition;
  showsPartName?: boolean;
  onPress?: () => void;
}

/** One entry of a timeline card. */
export function HistoryRow({ entry, position, showsPartName, onPress }: HistoryRowProps) {
  const styles = useStyles();
  const formatters = useFormatters();
  const { title, details } = describeModification(entry, formatters);
  const content = (
    <>
      <View style={styles.rail}>
        <View style={[styles.upperLine, !position.isFirst && styles.visibleLine]} />
        <View style={styles.marker}>
          <Icon name={getEntryIcon(entry)} size="smallIcon" color="primary" />
        </View>
        <View style={[styles.lowerLine, !position.isLast && styles.visibleLine]} />
      </View>
      <View style={styles.text}>
        {showsPartName && (
          <Text variant="row" numberOfLines={2}>
            {entry.partName}
          </Text>
        )}
        <Text variant={showsPartName ? 'body' : 'label'}>{title}</Text>
        {details.map((detail) => (
          <Text key={detail} variant="detail">
            {detail}
          </Text>
        ))}
        <Text variant="caption" color="onSurfaceVariant">
          {formatters.formatDate(entry.date)}
        </Text>
      </View>
    </>
  );
  return (
    <CardSegment {...position} hasDivider={false}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.row}>
          {content}
          <Icon name="chevron-forward" color="onSurfaceVariant" />
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
    </CardSegment>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium, paddingHorizontal: spacing.medium },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  upperLine: { width: 2, height: spacing.medium },
  lowerLine: { width: 2, flex: 1 },
  visibleLine: { backgroundColor: colors.outline },
  marker: { padding: spacing.small, borderRadius: radii.pill, backgroundColor: colors.primaryContainer },
  text: { flex: 1, gap: 2, paddingVertical: spacing.medium - 2 },
}));
