import type { LargeContext } from './largeContext';

export async function seedLargePhotos(_context: LargeContext): Promise<void> {}
