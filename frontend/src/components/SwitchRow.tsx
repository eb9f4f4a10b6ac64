import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { Icon } from './Icon';
import { ProLock } from './ProLock';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'subtitle' | 'icon' | 'disabled'> {
  title: string;
  isOn: boolean;
  /** Shows the Pro lock in place of the switch. `onChange` is still called. */
  isLocked?: boolean;
  onChange: (isOn: boolean) => unknown;
}

function SwitchTrack({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={[styles.thumb, isOn && styles.activeThumb]}>
        {isOn && <Icon name="checkmark" size="smallIcon" color="primary" />}
      </View>
    </View>
  );
}

/** The whole row is the switch, because the system's switch does not grow to the garage touch target. */
export function SwitchRow({ title, isOn, isLocked, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <Row
      {...rowProps}
      title={title}
      role="switch"
      aria-label={isLocked ? `${title}, needs Pro` : title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={isLocked ? <ProLock /> : <SwitchTrack isOn={isOn} />}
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
