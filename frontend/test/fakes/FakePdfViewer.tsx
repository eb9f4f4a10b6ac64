import { View } from 'react-native';

import type { PdfViewerProps } from '../../src/services/pdfViewer';

export function FakePdfViewer(props: PdfViewerProps) {
  return <View testID="pdf-viewer" {...props} />;
}
