import type { SampleContext } from './sampleTypes';

export async function seedSamplePlanning(_context: SampleContext): Promise<void> {}
