import { View } from 'react-native';

import type { WireColors } from '../../domain/wiring/wireColors';
import { createStyles } from '../../theme/createStyles';

/** A wire's colour with its stripe across it. */
export function WireSwatch({ color, stripeColor }: WireColors) {
  const styles = useStyles();
  return (
    <View style={[styles.swatch, { backgroundColor: color }]}>
      {stripeColor && <View style={[styles.stripe, { backgroundColor: stripeColor }]} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  swatch: {
    width: sizes.iconSquare,
    height: sizes.iconSquare,
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.onSurfaceVariant,
    overflow: 'hidden',
  },
  stripe: { height: sizes.iconSquare / 4, transform: [{ rotate: '-45deg' }] },
}));
