import type { ClearanceList } from '../../db/clearanceChecks';
import { CLEARANCE_RESULT_LABELS, CLEARANCE_RESULTS, type ClearanceResult } from '../../domain/clearance';
import { useFormatters } from '../../hooks/useFormatters';
import { Chip, ChipScroller } from '../Chip';

interface ResultFilterProps {
  countByResult: ClearanceList['countByResult'];
  /** Null selects every result. */
  selectedResult: ClearanceResult | null;
  onSelect: (result: ClearanceResult | null) => void;
}

export function ResultFilter({ countByResult, selectedResult, onSelect }: ResultFilterProps) {
  const { formatNumber } = useFormatters();
  const totalCount = countByResult.fail + countByResult.warning + countByResult.pass;
  return (
    <ChipScroller>
      <Chip
        label={`All ${formatNumber(totalCount)}`}
        isSelected={selectedResult === null}
        onPress={() => onSelect(null)}
      />
      {CLEARANCE_RESULTS.map((result) => (
        <Chip
          key={result}
          label={`${CLEARANCE_RESULT_LABELS[result]} ${formatNumber(countByResult[result])}`}
          isSelected={result === selectedResult}
          onPress={() => onSelect(result)}
        />
      ))}
    </ChipScroller>
  );
}
