import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'subtitle' | 'icon' | 'disabled'> {
  title: string;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The whole row is the switch, because the system's switch does not grow to the garage touch target. */
export function SwitchRow({ title, isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Row
      {...rowProps}
      title={title}
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={[styles.thumb, isOn && styles.activeThumb]}>
            {isOn && <Icon name="checkmark" size="smallIcon" color="primary" />}
          </View>
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  track: {
    width: 2 * sizes.icon + spacing.medium,
    padding: spacing.tiny,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.onSurfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  activeTrack: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: sizes.icon,
    height: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onSurfaceVariant,
  },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
