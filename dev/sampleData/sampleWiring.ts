import type { SampleContext } from './sampleTypes';

export async function seedSampleWiring(_context: SampleContext): Promise<void> {}
