import { StyleSheet } from 'react-native';

import { CLEARANCE_RESULT_LABELS } from '../../domain/clearance';
import type { ClearanceCheck } from '../../domain/records';
import { Badge } from '../Badge';
import { VerticalStack } from '../Stack';
import { Text } from '../Text';
import { RESULT_STYLES } from './resultStyles';

export function ResultBadge({ check: { result, isResultOverridden } }: { check: ClearanceCheck }) {
  return (
    <VerticalStack gap="tiny" style={styles.stack}>
      <Badge label={CLEARANCE_RESULT_LABELS[result]} tone={RESULT_STYLES[result].tone} />
      {isResultOverridden && (
        <Text variant="caption" color="onSurfaceVariant">
          Overridden
        </Text>
      )}
    </VerticalStack>
  );
}

const styles = StyleSheet.create({ stack: { alignItems: 'flex-end' } });
