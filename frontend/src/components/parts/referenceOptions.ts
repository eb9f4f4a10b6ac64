import type { Box, Category, Donor } from '../../domain/records';
import { formatVehicleName, formatVehicleNumber } from '../../domain/vehicle';
import type { PickerOption } from '../PickerSheet';

// The picker options for the records that a part refers to. A null value clears the reference.

export type ReferenceOption = PickerOption<string | null>;

export function createCategoryOptions(categories: Category[] = []): ReferenceOption[] {
  return categories.map(({ id, name }) => ({ value: id, label: name }));
}

export function createDonorOptions(donors: Donor[] = []): ReferenceOption[] {
  return [
    { value: null, label: 'No donor' },
    ...donors.map((donor) => ({
      value: donor.id,
      label: formatVehicleName(donor),
      description: formatVehicleNumber(donor) ?? undefined,
    })),
  ];
}

export function createBoxOptions(boxes: Box[] = []): ReferenceOption[] {
  return [
    { value: null, label: 'No box' },
    ...boxes.map(({ id, name, location }) => ({ value: id, label: name, description: location ?? undefined })),
  ];
}
