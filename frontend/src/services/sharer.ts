export interface Sharer {
  /**
   * Opens the system share sheet for a file of the file store, under the file's own name. It resolves
   * on cancellation too. The receiving app may read the file later, so do not delete it afterwards.
   */
  shareFile: (path: string, mimeType: string) => Promise<void>;
}
