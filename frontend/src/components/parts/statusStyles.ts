import type { PartStatus } from '../../domain/partStatus';
import type { Tone } from '../../theme/palettes';
import type { IconName } from '../Icon';

export const STATUS_TONES: Record<PartStatus, Tone> = {
  needed: 'error',
  ordered: 'neutral',
  on_hand: 'primary',
  at_shop: 'warning',
  installed: 'success',
  removed: 'neutral',
};

export const STATUS_ICONS: Record<PartStatus, IconName> = {
  needed: 'cart-outline',
  ordered: 'time-outline',
  on_hand: 'hand-left-outline',
  at_shop: 'storefront-outline',
  installed: 'checkmark-circle-outline',
  removed: 'remove-circle-outline',
};
