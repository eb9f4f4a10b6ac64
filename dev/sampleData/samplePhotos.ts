import type { SampleContext } from './sampleTypes';

export async function seedSamplePhotos(_context: SampleContext): Promise<void> {}
