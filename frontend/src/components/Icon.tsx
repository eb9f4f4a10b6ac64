import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';

import type { Sizes } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';
import { useAppTheme } from '../theme/themes';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: Extract<keyof Sizes, 'smallIcon' | 'icon' | 'largeIcon' | 'heroIcon'>;
  color?: ColorName;
}

/** A decorative icon. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 'icon', color = 'onSurface' }: IconProps) {
  const { sizes, colors } = useAppTheme();
  return <Ionicons aria-hidden name={name} size={sizes[size]} color={colors[color]} />;
}
