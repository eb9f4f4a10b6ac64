import type { LargeContext } from './largeContext';

export async function seedLargePlanning(_context: LargeContext): Promise<void> {}
