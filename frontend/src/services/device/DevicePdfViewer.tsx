import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewerProps } from '../pdfViewer';

const FIT_WIDTH = 0;
const MAX_ZOOM = 6;

export function DevicePdfViewer({ uri, onError }: PdfViewerProps) {
  return <Pdf source={{ uri }} fitPolicy={FIT_WIDTH} maxScale={MAX_ZOOM} onError={onError} style={styles.viewer} />;
}

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: 'transparent' } });
