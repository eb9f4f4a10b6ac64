import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { TextVariant } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';
import { useAppTheme } from '../theme/themes';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'onSurface', style, ...textProps }: TextProps) {
  const { typography, colors } = useAppTheme();
  return <NativeText style={[typography[variant], { color: colors[color] }, style]} {...textProps} />;
}
