import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLayout } from '../hooks/useLayout';
import { useCameraPermission, useQrDetection, type QrPayloadHandler } from '../hooks/useQrScanning';
import { useServices } from '../hooks/useServices';
import { createStyles } from '../theme/createStyles';
import { useAppTheme } from '../theme/themes';
import { BottomBar } from './BottomBar';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { LoadingState } from './QueryView';
import { ScrollContent } from './Screen';
import { Text } from './Text';

interface QrScannerViewProps {
  /** Says what to point the camera at. */
  hint: string;
  /** Says why the camera is needed, when access is denied. */
  permissionMessage: string;
  onScan: QrPayloadHandler;
}

/** Four rounded corners in a 100 x 100 view box. */
const VIEWFINDER_PATH = 'M2 24V10q0-8 8-8h14M76 2h14q8 0 8 8v14M98 76v14q0 8-8 8H76M24 98H10q-8 0-8-8V76';

function Viewfinder() {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.min(0.7 * width, 0.35 * height);
  return (
    <View style={styles.viewfinder}>
      <Svg width={size} height={size} viewBox="0 0 100 100" fill="none" strokeLinecap="round">
        <Path d={VIEWFINDER_PATH} stroke={colors.mediaOverlay} strokeWidth={3} />
        <Path d={VIEWFINDER_PATH} stroke={colors.onMedia} strokeWidth={1.8} />
      </Svg>
    </View>
  );
}

function ActiveScanner({
  hint,
  onScan,
  onError,
}: Pick<QrScannerViewProps, 'hint' | 'onScan'> & { onError: () => void }) {
  const styles = useStyles();
  const { contentPadding } = useLayout();
  const { Camera } = useServices().qrScanner;
  const { handleDetection, rejectionMessage } = useQrDetection(onScan);
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <>
      <View style={[styles.camera, { paddingHorizontal: contentPadding }]}>
        <Camera isTorchOn={isTorchOn} onDetect={handleDetection} onError={onError} />
        <Viewfinder />
        {rejectionMessage ? (
          <Notice tone="error" icon="alert-circle-outline" message={rejectionMessage} />
        ) : (
          <Text variant="row" color="onMedia" style={styles.hint}>
            {hint}
          </Text>
        )}
      </View>
      <BottomBar
        primaryAction={{
          label: isTorchOn ? 'Turn light off' : 'Turn light on',
          icon: isTorchOn ? 'flashlight' : 'flashlight-outline',
          variant: isTorchOn ? 'primary' : 'secondary',
          onPress: () => setIsTorchOn(!isTorchOn),
        }}
      />
    </>
  );
}

/** The body of a scanning screen: camera permission, viewfinder and torch. It handles one code at a time. */
export function QrScannerView({ hint, permissionMessage, onScan }: QrScannerViewProps) {
  const { openSystemSettings } = useServices();
  const isGranted = useCameraPermission();
  const isFocused = useIsFocused();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  if (isGranted === null) return <LoadingState />;
  if (isGranted && !hasCameraFailed) {
    // Only one camera view can be active, so a covered screen releases it.
    return isFocused && <ActiveScanner hint={hint} onScan={onScan} onError={() => setHasCameraFailed(true)} />;
  }
  return (
    <ScrollContent>
      {isGranted ? (
        <EmptyState
          icon="camera-outline"
          title="The camera didn’t start"
          message="Another app may be using it."
          action={{ label: 'Try again', icon: 'refresh', onPress: () => setHasCameraFailed(false) }}
        />
      ) : (
        <EmptyState
          icon="camera-outline"
          title="Camera access is off"
          message={permissionMessage}
          action={{ label: 'Open settings', icon: 'settings-outline', onPress: openSystemSettings }}
        />
      )}
    </ScrollContent>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  camera: { flex: 1, paddingTop: spacing.large, backgroundColor: colors.media },
  viewfinder: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
    borderRadius: radii.card,
    backgroundColor: colors.mediaOverlay,
    textAlign: 'center',
  },
}));
