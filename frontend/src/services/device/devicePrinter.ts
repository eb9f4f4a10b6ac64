import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { PAPER_FORMATS } from '../../domain/paper';
import type { Printer } from '../printer';

/** iOS rejects with this code when the print sheet is dismissed. Android resolves. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const devicePrinter: Printer = {
  // Android prints with Chromium. iOS prints with WebKit, which does not repeat <thead>.
  paginatesTables: Platform.OS === 'android',

  async renderPdf({ html, paperSize, marginPt }) {
    const { widthPt, heightPt } = PAPER_FORMATS[paperSize];
    const { uri } = await printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      // iOS reads `margins`. Android reads the document's @page rule.
      margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
      // Android's WebView otherwise applies the system font scale.
      textZoom: 100,
    });
    return uri;
  },

  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },
};
