import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import type { MediaStore, StagedMedia } from '@fendertag/backend/src/storage/mediaStore';
import type { Space } from '@fendertag/backend/src/storage/spaceStore';

export class InMemoryMediaStore implements MediaStore {
  private readonly photosByTokenHash = new Map<string, Map<string, Buffer>>();

  async stageMedia(chunks: AsyncIterable<Buffer>): Promise<StagedMedia> {
    const content = await buffer(chunks);
    return {
      byteCount: content.length,
      commit: async (space, photoId) => void this.getPhotos(space).set(photoId, content),
      discard: async () => {},
    };
  }

  async findMedia(space: Space, photoId: string) {
    const content = this.getPhotos(space).get(photoId);
    return content ? { byteCount: content.length, openStream: () => Readable.from(content) } : null;
  }

  async deleteMedia(space: Space, photoIds: string[]) {
    photoIds.forEach((photoId) => this.getPhotos(space).delete(photoId));
  }

  async deleteAllMedia(space: Space) {
    this.photosByTokenHash.delete(space.tokenHash);
  }

  private getPhotos({ tokenHash }: Space): Map<string, Buffer> {
    const photos = this.photosByTokenHash.get(tokenHash) ?? new Map();
    this.photosByTokenHash.set(tokenHash, photos);
    return photos;
  }
}
