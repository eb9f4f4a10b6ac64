import type { ClearanceResult } from '../../domain/clearance';
import type { Tone } from '../../theme/palettes';
import type { IconName } from '../Icon';

export const RESULT_STYLES: Record<ClearanceResult, { tone: Tone; icon: IconName }> = {
  fail: { tone: 'error', icon: 'close-circle-outline' },
  warning: { tone: 'warning', icon: 'warning-outline' },
  pass: { tone: 'success', icon: 'checkmark-circle-outline' },
};
