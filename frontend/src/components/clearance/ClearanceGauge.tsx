import { View } from 'react-native';

import { CLEARANCE_RESULTS, getGaugePosition, WARNING_MARGIN_MM, type ClearanceResult } from '../../domain/clearance';
import type { LengthUnit } from '../../domain/settings';
import { useLengthFormatter } from '../../hooks/useLengthFormatter';
import { createStyles } from '../../theme/createStyles';
import { GAUGE_COLORS } from '../../theme/gaugeColors';
import { Text } from '../Text';

interface ClearanceGaugeProps {
  valueMm: number | null;
  minMm: number;
  unit: LengthUnit;
  suggestedResult: ClearanceResult | null;
}

/** The fail, warning and pass bands, with a marker at `valueMm` and the length at each boundary. */
export function ClearanceGauge({ valueMm, minMm, unit, suggestedResult }: ClearanceGaugeProps) {
  const styles = useStyles();
  const formatLength = useLengthFormatter();
  const warningStart = formatLength(minMm, unit);
  const passStart = formatLength(minMm + WARNING_MARGIN_MM, unit);
  return (
    <View accessible role="img" aria-label={`Fails below ${warningStart} and passes from ${passStart}`}>
      <View style={styles.track}>
        {CLEARANCE_RESULTS.map((result) => (
          <View
            key={result}
            testID={`gauge-band-${result}`}
            style={[
              styles.band,
              { backgroundColor: GAUGE_COLORS[result] },
              result !== suggestedResult && styles.inactiveBand,
            ]}
          />
        ))}
        {valueMm !== null && (
          <View testID="gauge-marker" style={[styles.marker, { left: `${100 * getGaugePosition(valueMm, minMm)}%` }]} />
        )}
      </View>
      <View style={styles.boundaries}>
        <Text variant="caption" color="onSurfaceVariant" style={styles.boundary}>
          {warningStart}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" style={styles.boundary}>
          {passStart}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  track: { flexDirection: 'row', alignItems: 'center', height: sizes.largeIcon },
  band: { flex: 1, height: sizes.icon / 2, marginHorizontal: 1, borderRadius: radii.pill },
  inactiveBand: { opacity: 0.45 },
  marker: {
    position: 'absolute',
    width: sizes.icon,
    height: sizes.icon,
    marginLeft: -sizes.icon / 2,
    borderRadius: radii.pill,
    borderWidth: spacing.tiny,
    borderColor: colors.onSurface,
    backgroundColor: colors.surface,
  },
  boundaries: { flexDirection: 'row', justifyContent: 'center' },
  boundary: { width: '33.3%', textAlign: 'center' },
}));
