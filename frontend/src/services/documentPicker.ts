export interface PickedDocument {
  name: string;
  /** Null when the file's provider does not report it. */
  byteCount: number | null;
  /** Stores a copy at `path` of the file store. Call it at most once. */
  saveCopy: (path: string) => Promise<void>;
}

export interface DocumentPicker {
  /** Offers every file, because providers disagree on the types of CSV and zip files. Null is a cancellation. */
  pickDocument: () => Promise<PickedDocument | null>;
}
