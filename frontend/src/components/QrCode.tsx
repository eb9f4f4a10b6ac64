import { View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { useAppTheme } from '../theme/themes';

/** At least the 4 modules that scanners need, for codes of 29 modules and more. */
const QUIET_ZONE_FRACTION = 0.11;

/** A QR code, black on white in every theme. `size` includes the quiet zone. */
export function QrCode({ payload, size, label }: { payload: string; size: number; label: string }) {
  const { colors, radii } = useAppTheme();
  const padding = Math.ceil(size * QUIET_ZONE_FRACTION);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ width: size, padding, borderRadius: radii.thumbnail, backgroundColor: colors.onMedia }}
    >
      <QrCodeSvg value={payload} size={size - 2 * padding} color={colors.media} backgroundColor={colors.onMedia} />
    </View>
  );
}
