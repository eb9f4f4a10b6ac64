import type { FileStore } from '@fendertag/frontend/src/services/fileStore';
import type { PdfViewerProps } from '@fendertag/frontend/src/services/pdfViewer';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

const PAGE_WIDTH_PX = 816;

/** Shows the HTML that the browser printer stored, at the width of a page and without page breaks. */
export function createBrowserPdfViewer(fileStore: FileStore) {
  return function BrowserPdfViewer({ uri, onError }: PdfViewerProps) {
    const zoom = useWindowDimensions().width / PAGE_WIDTH_PX;
    const [html, setHtml] = useState<string | null>(null);
    useEffect(() => void fileStore.readText(uri).then(setHtml, onError), [uri, onError]);

    if (html === null) return null;
    const screenStyle = `<style>@media screen { body { zoom: ${zoom}; padding: 40pt } section { padding-bottom: 32px } }</style>`;
    return (
      <iframe title="PDF preview" srcDoc={html + screenStyle} style={{ flex: 1, border: 0, background: 'white' }} />
    );
  };
}
