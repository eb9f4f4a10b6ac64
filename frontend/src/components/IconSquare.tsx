import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { TONES, type Tone } from '../theme/palettes';
import { useAppTheme } from '../theme/themes';
import { Icon, type IconName } from './Icon';

interface IconSquareProps {
  icon: IconName;
  tone?: Tone;
  size?: 'iconSquare' | 'thumbnail';
}

export function IconSquare({ icon, tone = 'primary', size = 'iconSquare' }: IconSquareProps) {
  const styles = useStyles();
  const { colors, sizes } = useAppTheme();
  const { content, container } = TONES[tone];
  return (
    <View style={[styles.square, { width: sizes[size], height: sizes[size], backgroundColor: colors[container] }]}>
      <Icon name={icon} color={content} />
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  square: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.thumbnail },
}));
