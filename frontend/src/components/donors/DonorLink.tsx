import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { DonorWithPartCount } from '../../db/donors';
import { joinDetails } from '../../domain/text';
import { formatVehicleName, formatVehicleNumber } from '../../domain/vehicle';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/createStyles';
import { Icon } from '../Icon';
import { IconSquare } from '../IconSquare';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The highlighted card on Part detail that opens the part's donor. */
export function DonorLink({ donor }: { donor: DonorWithPartCount }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  return (
    <Touchable onPress={() => navigation.navigate('DonorDetail', { donorId: donor.id })} style={styles.card}>
      <IconSquare icon="car" tone="solid" />
      <View style={styles.text}>
        <Text variant="caption" color="onSurfaceVariant">
          Donor vehicle
        </Text>
        <Text variant="row">{formatVehicleName(donor)}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {joinDetails(formatVehicleNumber(donor), `gave ${formatCount(donor.partCount, 'part')}`)}
        </Text>
      </View>
      <Icon name="chevron-forward" color="primary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.medium,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1 },
}));
