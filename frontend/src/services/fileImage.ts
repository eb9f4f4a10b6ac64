/** The props of the view that shows an image of the file store. The view fills its parent. */
export interface FileImageProps {
  path: string;
  contentFit: 'cover' | 'contain';
  /** Decodes every pixel, for zooming. Otherwise the image is decoded at the size of the view. */
  isFullResolution?: boolean;
  /** Called when the file is missing or is not an image. */
  onError: () => void;
}
