import { QrScannerView } from '../../components/QrScannerView';
import { Screen } from '../../components/Screen';
import { parsePairingCode } from '../../domain/pairingCode';
import type { ScreenProps } from '../../navigation/routeTypes';

export function PairingScanScreen({ navigation }: ScreenProps<'PairingScan'>) {
  async function handleScan(payload: string) {
    const result = parsePairingCode(payload);
    if (!result.ok) return 'That isn’t a Fendertag pairing code.';
    navigation.popTo('JoinSync', { scannedToken: result.value });
    return null;
  }

  return (
    <Screen title="Scan the pairing code">
      <QrScannerView
        hint="Point at the code on your other device"
        permissionMessage="Fendertag needs the camera to read the pairing code. You can also go back and type it."
        onScan={handleScan}
      />
    </Screen>
  );
}
