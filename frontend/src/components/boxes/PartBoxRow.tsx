import { useNavigation } from '@react-navigation/native';

import type { Box } from '../../domain/records';
import { Row } from '../Row';

/** The row on Part detail that says where the part is stored, and opens its box. */
export function PartBoxRow({ box }: { box: Box }) {
  const navigation = useNavigation();
  return (
    <Row
      icon="cube-outline"
      title={`In ${box.name}`}
      subtitle={box.location}
      onPress={() => navigation.navigate('BoxDetail', { boxId: box.id })}
    />
  );
}
