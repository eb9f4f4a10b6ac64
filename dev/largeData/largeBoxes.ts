import type { LargeContext } from './largeContext';

export async function seedLargeBoxes(_context: LargeContext): Promise<void> {}
