import { Badge } from './Badge';

/** Marks a control that needs Pro. Show it while `useProGate` reports `isLocked`. */
export function ProLock() {
  return <Badge label="Pro" tone="primary" icon="lock-closed" />;
}
