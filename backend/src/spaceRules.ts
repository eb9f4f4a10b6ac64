import { HttpError } from './httpError';
import type { Space, SpaceStore, SpaceTransaction } from './storage/spaceStore';

export function assertNotRevoked(space: Space): void {
  if (space.isRevoked) throw new HttpError(403, 'authorization: The token is revoked');
}

/** A write that frees bytes is allowed even over the quota. */
export function assertWithinQuota(space: Space, addedBytes: number, quotaBytes: number): void {
  if (addedBytes > 0 && space.usedBytes + addedBytes > quotaBytes) {
    throw new HttpError(507, `Adding ${addedBytes} bytes exceeds the space's quota of ${quotaBytes} bytes`);
  }
}

/** Runs `operation` under the space's lock, unless the space was revoked since the request was authenticated. */
export function writeToSpace<Result>(
  spaceStore: SpaceStore,
  space: Space,
  operation: (transaction: SpaceTransaction) => Promise<Result>,
): Promise<Result> {
  return spaceStore.lockSpace(space, async (transaction) => {
    assertNotRevoked(transaction.space);
    return operation(transaction);
  });
}
