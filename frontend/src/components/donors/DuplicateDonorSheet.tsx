import type { Donor } from '../../domain/records';
import { formatVehicleName, formatVehicleNumber } from '../../domain/vehicle';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { Row } from '../Row';
import { Sheet, SheetSection } from '../Sheet';

interface DuplicateDonorSheetProps {
  existingDonor: Donor;
  onUseExisting: () => void;
  onKeepBoth: () => unknown;
  onClose: () => void;
}

/** Offers an existing donor in place of a matching new one. Two vehicles of one model are legitimate. */
export function DuplicateDonorSheet({ existingDonor, onUseExisting, onKeepBoth, onClose }: DuplicateDonorSheetProps) {
  return (
    <Sheet title="You already have this donor" onClose={onClose}>
      <SheetSection>
        <RowGroup>
          <Row
            icon="car-outline"
            title={formatVehicleName(existingDonor)}
            subtitle={formatVehicleNumber(existingDonor)}
          />
        </RowGroup>
        <Button label="Use the existing donor" onPress={onUseExisting} />
        <Button variant="secondary" label="It’s a different vehicle" onPress={onKeepBoth} />
      </SheetSection>
    </Sheet>
  );
}
