import { isSameName } from './searchText';

export const PROJECT_TYPES = ['car', 'truck', 'boat', 'atv', 'dirtbike', 'motorcycle'] as const;
export type ProjectType = (typeof PROJECT_TYPES)[number];

export const PROJECT_TYPE_LABELS: Record<ProjectType, string> = {
  car: 'Car',
  truck: 'Truck',
  boat: 'Boat',
  atv: 'ATV',
  dirtbike: 'Dirt bike',
  motorcycle: 'Motorcycle',
};

interface CategoryPreset {
  /** Created with the project. */
  defaults: string[];
  /** Offered on the Categories screen. */
  extras: string[];
}

const COMMON_EXTRAS = ['Steering', 'Fuel', 'Cooling', 'Exhaust', 'Hardware'];

const AUTOMOBILE_PRESET: CategoryPreset = {
  defaults: ['Engine', 'Drivetrain', 'Suspension', 'Brakes', 'Electrical', 'Body', 'Interior', 'Wheels/Tires'],
  extras: COMMON_EXTRAS,
};

const BOAT_PRESET: CategoryPreset = {
  defaults: ['Hull', 'Engine', 'Electrical', 'Rigging', 'Trailer'],
  extras: [...COMMON_EXTRAS, 'Interior'],
};

const POWERSPORT_PRESET: CategoryPreset = {
  defaults: ['Engine', 'Frame', 'Suspension', 'Controls', 'Electrical', 'Wheels'],
  extras: ['Brakes', ...COMMON_EXTRAS],
};

export const CATEGORY_PRESETS: Record<ProjectType, CategoryPreset> = {
  car: AUTOMOBILE_PRESET,
  truck: AUTOMOBILE_PRESET,
  boat: BOAT_PRESET,
  atv: POWERSPORT_PRESET,
  dirtbike: POWERSPORT_PRESET,
  motorcycle: POWERSPORT_PRESET,
};

/** The heading for parts whose category is deleted or has not synced yet. */
export const NO_CATEGORY_LABEL = 'No category';

export function findMissingNames(names: string[], categories: { name: string }[]): string[] {
  return names.filter((name) => !categories.some((category) => isSameName(category.name, name)));
}
