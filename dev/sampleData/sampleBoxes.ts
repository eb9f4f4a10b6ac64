import type { SampleContext } from './sampleTypes';

export async function seedSampleBoxes(_context: SampleContext): Promise<void> {}
