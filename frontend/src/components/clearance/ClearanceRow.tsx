import { useNavigation } from '@react-navigation/native';

import { CLEARANCE_RESULT_LABELS } from '../../domain/clearance';
import type { ClearanceCheck } from '../../domain/records';
import { formatClearanceName } from '../../domain/recordText';
import { joinDetails } from '../../domain/text';
import { useLayout } from '../../hooks/useLayout';
import { useLengthFormatter } from '../../hooks/useLengthFormatter';
import { TONES } from '../../theme/palettes';
import { RECORD_ICONS } from '../recordIcons';
import { Row, type RowProps } from '../Row';
import { Text } from '../Text';
import { ResultBadge } from './ResultBadge';
import { RESULT_STYLES } from './resultStyles';

/** In a single-column layout the result is a line of text, which leaves the row's width to the two points. */
export function ClearanceRow({
  check,
  ...rowProps
}: { check: ClearanceCheck } & Pick<RowProps, 'leading' | 'caption'>) {
  const navigation = useNavigation();
  const formatLength = useLengthFormatter();
  const { isSingleColumn } = useLayout();
  const { id: checkId, projectId, valueMm, minMm, result } = check;
  return (
    <Row
      {...rowProps}
      testID="clearance-row"
      icon={RECORD_ICONS.clearanceCheck}
      title={formatClearanceName(check)}
      subtitle={
        <>
          {isSingleColumn && (
            <Text variant="badge" color={TONES[RESULT_STYLES[result].tone].content}>
              {`${joinDetails(CLEARANCE_RESULT_LABELS[result], check.isResultOverridden && 'Overridden')}\n`}
            </Text>
          )}
          <Text variant="label">{formatLength(valueMm)}</Text>
          {minMm === null ? ' · no minimum' : ` · min ${formatLength(minMm)}`}
        </>
      }
      trailing={isSingleColumn ? null : <ResultBadge check={check} />}
      onPress={() => navigation.navigate('ClearanceForm', { projectId, checkId })}
    />
  );
}
