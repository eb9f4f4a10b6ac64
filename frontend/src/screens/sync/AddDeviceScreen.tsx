import { StyleSheet } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { QrCode } from '../../components/QrCode';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollContent } from '../../components/Screen';
import { VerticalStack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { usePairingCode, useSharePairingCode } from '../../hooks/useSync';
import { MONOSPACE_FONT_FAMILY } from '../../theme/monospaceFont';

const QR_CODE_SIZE = 240;

export function AddDeviceScreen() {
  const codeQuery = usePairingCode();
  const sharePairingCode = useSharePairingCode();
  return (
    <Screen title="Add a device">
      <QueryView query={codeQuery}>
        {(code) => (
          <>
            <ScrollContent>
              <VerticalStack>
                <Card isPadded style={styles.card}>
                  <Text style={styles.centeredText}>
                    On your other device, open Settings, tap Join and scan this code.
                  </Text>
                  <QrCode payload={code} size={QR_CODE_SIZE} label="Pairing QR code" />
                  <Text variant="overline" color="onSurfaceVariant">
                    Or type it
                  </Text>
                  <Text testID="pairing-code" selectable variant="section" style={[styles.centeredText, styles.code]}>
                    {code}
                  </Text>
                </Card>
                <Notice
                  icon="key-outline"
                  tone="warning"
                  message="This code is also how you get your builds back if you lose every device. Save it somewhere private: anyone who has it can see and change them."
                />
              </VerticalStack>
            </ScrollContent>
            <BottomBar
              primaryAction={{ label: 'Save the code', icon: 'share-outline', onPress: () => sharePairingCode(code) }}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  centeredText: { textAlign: 'center' },
  code: { maxWidth: 1.15 * QR_CODE_SIZE, fontFamily: MONOSPACE_FONT_FAMILY },
});
