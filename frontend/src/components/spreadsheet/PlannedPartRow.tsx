import { getPartPrice } from '../../domain/money';
import { PART_STATUS_LABELS } from '../../domain/partStatus';
import type { SpreadsheetPart } from '../../domain/spreadsheetPart';
import { joinDetails } from '../../domain/text';
import { formatVehicleName } from '../../domain/vehicle';
import { useFormatters } from '../../hooks/useFormatters';
import { MoneyText } from '../MoneyText';
import { Row } from '../Row';

/** Shows how a row was read, so that a wrong column, unit or date order is visible before the import. */
export function PlannedPartRow({ part }: { part: SpreadsheetPart }) {
  const { formatDate, formatNumber, formatWeight } = useFormatters();
  const price = getPartPrice(part);
  return (
    <Row
      title={part.quantity === 1 ? part.name : `${part.name} × ${formatNumber(part.quantity)}`}
      subtitle={joinDetails(
        part.categoryName,
        PART_STATUS_LABELS[part.status],
        part.installDate && formatDate(part.installDate),
        part.weightGrams !== null && formatWeight(part.weightGrams),
      )}
      caption={joinDetails(part.partNumber, part.supplier, part.boxName, part.donor && formatVehicleName(part.donor))}
      trailing={price && <MoneyText variant="row" amounts={[price]} />}
    />
  );
}
