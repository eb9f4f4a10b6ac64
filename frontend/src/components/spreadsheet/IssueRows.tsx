import { useState } from 'react';

import { partNameSchema } from '../../domain/forms/partForm';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import type { SkippedRow, SkipReason } from '../../importExport/csv/classifyRows';
import type { RowCorrection } from '../../importExport/csv/planImport';
import type { CellIssue, PriceIssue } from '../../importExport/csv/readPart';
import { NameSheet } from '../form/NameSheet';
import { Row } from '../Row';
import { PriceCorrectionSheet } from './PriceCorrectionSheet';
import { useCellFormatter } from './useCellFormatter';

const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  aboveHeader: 'Above the column names',
  repeatedHeader: 'Column names again',
  total: 'A total',
  heading: 'A category heading',
  noName: 'No name',
};

interface CorrectionProps {
  onCorrect: (correction: RowCorrection) => void;
}

export function PriceIssueRow({ issue, onCorrect }: { issue: PriceIssue } & CorrectionProps) {
  const { formatMoney } = useFormatters();
  const formatCell = useCellFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { rowNumber, partName, text, correctedPrice } = issue;
  return (
    <>
      <Row
        icon={correctedPrice ? 'checkmark' : 'pricetag-outline'}
        tone={correctedPrice ? 'success' : 'warning'}
        title={joinDetails(`Row ${rowNumber}`, partName)}
        subtitle={`Price “${formatCell(text)}”`}
        caption={correctedPrice ? `Corrected to ${formatMoney(correctedPrice)}.` : 'Left empty unless you correct it.'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PriceCorrectionSheet
          issue={issue}
          onSubmit={(price) => {
            setIsSheetOpen(false);
            onCorrect({ rowNumber, price });
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function CellIssueRow({ issue: { rowNumber, partName, label, text, message } }: { issue: CellIssue }) {
  const formatCell = useCellFormatter();
  return (
    <Row
      icon="help"
      title={joinDetails(`Row ${rowNumber}`, partName)}
      subtitle={`${label} “${formatCell(text)}”`}
      caption={message}
    />
  );
}

export function SkippedTableRow({
  row: { rowNumber, reason, text },
  onCorrect,
}: { row: SkippedRow } & CorrectionProps) {
  const formatCell = useCellFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canBePart = reason !== 'aboveHeader' && reason !== 'repeatedHeader';
  return (
    <>
      <Row
        icon="remove-circle-outline"
        tone="neutral"
        title={joinDetails(`Row ${rowNumber}`, SKIP_REASON_LABELS[reason])}
        subtitle={formatCell(text)}
        caption={canBePart ? 'Not a part unless you name it.' : 'Not a part.'}
        onPress={canBePart ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <NameSheet
          title={`Import row ${rowNumber} as a part`}
          label="Name"
          nameSchema={partNameSchema}
          submitLabel="Include this row"
          onSubmit={(name) => {
            setIsSheetOpen(false);
            onCorrect({ rowNumber, name });
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
