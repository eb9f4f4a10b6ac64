import type { Readable } from 'node:stream';

import type { Space } from './spaceStore';

/** A complete upload that no request can read yet. */
export interface StagedMedia {
  byteCount: number;
  /** Atomically makes it the content of `photoId`. */
  commit: (space: Space, photoId: string) => Promise<void>;
  /** Does nothing after `commit`. */
  discard: () => Promise<void>;
}

export interface StoredMedia {
  byteCount: number;
  openStream: () => Readable;
}

export interface MediaStore {
  stageMedia: (chunks: AsyncIterable<Buffer>) => Promise<StagedMedia>;
  findMedia: (space: Space, photoId: string) => Promise<StoredMedia | null>;
  deleteMedia: (space: Space, photoIds: string[]) => Promise<void>;
  deleteAllMedia: (space: Space) => Promise<void>;
}
