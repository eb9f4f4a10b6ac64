/** The viewer fills its parent, and scrolls and zooms the PDF file at `uri`. */
export interface PdfViewerProps {
  uri: string;
  onError: () => void;
}
