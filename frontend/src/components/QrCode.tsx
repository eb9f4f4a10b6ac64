import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { drawQrCode } from '../domain/qrCode';
import { useAppTheme } from '../theme/themes';

/** A QR code, black on white in every theme. `size` includes the quiet zone. */
export function QrCode({ payload, size, label }: { payload: string; size: number; label: string }) {
  const { colors } = useAppTheme();
  const { path, moduleCount } = useMemo(() => drawQrCode(payload), [payload]);
  return (
    <View accessible role="img" aria-label={label} style={{ width: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Rect width={moduleCount} height={moduleCount} rx={2} fill={colors.onMedia} />
        <Path d={path} fill={colors.media} />
      </Svg>
    </View>
  );
}
