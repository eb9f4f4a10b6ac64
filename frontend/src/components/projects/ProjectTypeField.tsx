import { View } from 'react-native';

import { PROJECT_TYPE_LABELS, PROJECT_TYPES, type ProjectType } from '../../domain/projectTypes';
import { createStyles } from '../../theme/createStyles';
import { useAppTheme } from '../../theme/themes';
import { Field } from '../form/Field';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { VehicleIllustration } from './VehicleIllustration';

const ILLUSTRATION_WIDTH = 64;

export function ProjectTypeField({ value, onChange }: { value: ProjectType; onChange: (type: ProjectType) => void }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <Field label="Type">
      <View role="radiogroup" aria-label="Type" style={styles.tiles}>
        {PROJECT_TYPES.map((type) => {
          const color = type === value ? 'onPrimary' : 'onSurfaceVariant';
          return (
            <Touchable
              key={type}
              role="radio"
              aria-checked={type === value}
              onPress={() => onChange(type)}
              style={[styles.tile, type === value && styles.selectedTile]}
            >
              <VehicleIllustration type={type} width={ILLUSTRATION_WIDTH} color={colors[color]} />
              <Text variant="label" color={color}>
                {PROJECT_TYPE_LABELS[type]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, isGarage, radii, spacing }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  tile: {
    flexGrow: 1,
    flexBasis: isGarage ? '45%' : '30%',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingVertical: spacing.medium,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
