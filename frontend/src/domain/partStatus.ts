export const PART_STATUSES = ['needed', 'ordered', 'on_hand', 'at_shop', 'installed', 'removed'] as const;
export type PartStatus = (typeof PART_STATUSES)[number];

export const DEFAULT_PART_STATUS: PartStatus = 'on_hand';

export const PART_STATUS_LABELS: Record<PartStatus, string> = {
  needed: 'Needed',
  ordered: 'Ordered',
  on_hand: 'On hand',
  at_shop: 'At a shop',
  installed: 'Installed',
  removed: 'Removed',
};
