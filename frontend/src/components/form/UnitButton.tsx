import { StyleSheet } from 'react-native';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The unit or currency at the end of a number field. `label` names it for screen readers. */
export function UnitButton({ label, unit, onPress }: { label: string; unit: string; onPress: () => void }) {
  return (
    <Touchable aria-label={`${label}: ${unit}`} onPress={onPress} style={styles.button}>
      <Text variant="badge" color="primary">
        {unit}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
