import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import {
  CLEARANCE_RESULT_LABELS,
  CLEARANCE_RESULTS,
  suggestClearanceResult,
  type ClearanceResult,
} from '../../domain/clearance';
import { parseLengthInput } from '../../domain/forms/clearanceForm';
import { joinDetails } from '../../domain/text';
import { useServices } from '../../hooks/useServices';
import { createStyles } from '../../theme/createStyles';
import { TONES } from '../../theme/palettes';
import { useAppTheme } from '../../theme/themes';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { Field } from '../form/Field';
import { Icon } from '../Icon';
import { HorizontalStack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { ClearanceFieldProps } from './clearanceFormControl';
import { ClearanceGauge } from './ClearanceGauge';
import { RESULT_STYLES } from './resultStyles';

interface ResultOptionProps {
  result: ClearanceResult;
  isSelected: boolean;
  onPress: () => void;
}

function ResultOption({ result, isSelected, onPress }: ResultOptionProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { tone, icon } = RESULT_STYLES[result];
  const { content, container } = TONES[tone];
  const color = isSelected ? content : 'onSurfaceVariant';
  return (
    <Touchable
      role="radio"
      aria-label={CLEARANCE_RESULT_LABELS[result]}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        isSelected && [styles.selectedOption, { borderColor: colors[content], backgroundColor: colors[container] }],
      ]}
    >
      <Icon name={icon} color={color} />
      <Text variant="label" color={color}>
        {CLEARANCE_RESULT_LABELS[result]}
      </Text>
    </Touchable>
  );
}

/** Follows the lengths as they are typed. Choosing a result other than the suggested one overrides it. */
export function ResultField({ control }: ClearanceFieldProps) {
  const styles = useStyles();
  const { decimalSeparator } = useServices().locale;
  const { value: override, onChange: changeOverride } = useController({ control, name: 'resultOverride' }).field;
  const [valueInput, minimumInput] = useWatch({ control, name: ['value', 'minimum'] });
  const parsedValue = parseLengthInput(valueInput, decimalSeparator);
  const parsedMinimum = parseLengthInput(minimumInput, decimalSeparator);
  const valueMm = parsedValue.ok ? parsedValue.value : null;
  const minMm = parsedMinimum.ok ? parsedMinimum.value : null;
  const suggestedResult = valueMm !== null && parsedMinimum.ok ? suggestClearanceResult({ valueMm, minMm }) : null;

  return (
    <Field label="Result">
      <Card style={styles.card}>
        <Text aria-live="polite" variant="detail" color="onSurfaceVariant">
          {suggestedResult
            ? joinDetails(`Suggested: ${CLEARANCE_RESULT_LABELS[suggestedResult]}`, minMm === null && 'no minimum set')
            : 'Enter the measurement to see the suggested result.'}
        </Text>
        {minMm !== null && (
          <ClearanceGauge valueMm={valueMm} minMm={minMm} unit={valueInput.unit} suggestedResult={suggestedResult} />
        )}
        <View role="radiogroup" aria-label="Result" style={styles.options}>
          {CLEARANCE_RESULTS.map((result) => (
            <ResultOption
              key={result}
              result={result}
              isSelected={result === (override ?? suggestedResult)}
              onPress={() => changeOverride(result === suggestedResult ? null : result)}
            />
          ))}
        </View>
        {override && (
          <HorizontalStack isWrapping style={styles.overrideRow}>
            <Badge label="Overridden" tone="primary" icon="hand-left-outline" />
            <Button
              variant="link"
              label="Reset"
              accessibilityLabel="Reset to the suggested result"
              icon="refresh"
              onPress={() => changeOverride(null)}
            />
          </HorizontalStack>
        )}
      </Card>
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.small, padding: spacing.medium },
  options: { flexDirection: 'row', gap: spacing.tiny },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.small,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedOption: { borderWidth: 2, paddingVertical: spacing.small - 1 },
  overrideRow: { justifyContent: 'space-between', marginVertical: -spacing.small },
}));
