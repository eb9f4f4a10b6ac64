import { QrScannerView } from '../../components/QrScannerView';
import { Screen } from '../../components/Screen';
import { useScannedBoxLookup } from '../../hooks/useBoxes';
import type { ScreenProps } from '../../navigation/routeTypes';

export function BoxScanScreen({ route, navigation }: ScreenProps<'BoxScan'>) {
  const findScannedBox = useScannedBoxLookup(route.params.projectId);

  async function openScannedBox(payload: string): Promise<string | null> {
    const box = await findScannedBox(payload);
    if (!box) return 'Box not found on this device';
    // Back skips the scanner, which would open the box again while its label is still in view.
    navigation.replace('BoxDetail', { boxId: box.id });
    return null;
  }

  return (
    <Screen title="Scan a label">
      <QrScannerView
        hint="Point the camera at a box label"
        permissionMessage="Fendertag uses the camera to read the QR code on a box label. Allow it in Settings, or pick the box from the list."
        onScan={openScannedBox}
      />
    </Screen>
  );
}
