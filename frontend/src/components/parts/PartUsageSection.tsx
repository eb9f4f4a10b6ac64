import type { Part } from '../../domain/records';

export function PartUsageSection(_props: { part: Part }) {
  return null;
}
