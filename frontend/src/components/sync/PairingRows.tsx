import { useNavigation } from '@react-navigation/native';

import { useProGate } from '../../hooks/useProGate';
import { ProLock } from '../ProLock';
import { Row, type RowProps } from '../Row';

function PairingRow({ route, ...rowProps }: RowProps & { route: 'AddDevice' | 'JoinSync' }) {
  const navigation = useNavigation();
  const { isLocked, runIfUnlocked } = useProGate('sync');
  return (
    <Row
      {...rowProps}
      trailing={isLocked ? <ProLock /> : undefined}
      onPress={() => runIfUnlocked(() => navigation.navigate(route))}
    />
  );
}

export function AddDeviceRow() {
  return <PairingRow route="AddDevice" icon="qr-code-outline" title="Add a device" subtitle="Show your pairing code" />;
}

export function JoinRow() {
  return <PairingRow route="JoinSync" icon="enter-outline" title="Join" subtitle="Use the code from another device" />;
}
