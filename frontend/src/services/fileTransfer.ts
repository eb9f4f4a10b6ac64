export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** A URI from the file store. */
  fileUri: string;
  signal: AbortSignal;
  /** Called whenever bytes have moved. */
  onProgress: () => void;
}

/** Streams files over HTTP without loading them into JavaScript. */
export interface FileTransfer {
  /** Sends the file as the body of a PUT, and resolves to the response status, whichever it is. */
  uploadFile: (request: TransferRequest) => Promise<number>;
  /** Replaces the file. It rejects unless the status is 2xx, and can then leave a partial file. */
  downloadFile: (request: TransferRequest) => Promise<void>;
}
