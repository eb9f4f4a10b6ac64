import type { LargeContext } from './largeContext';

export async function seedLargeWiring(_context: LargeContext): Promise<void> {}
