import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { unwrapField } from '../../domain/forms/fieldSchemas';
import { formatMoneyInput } from '../../domain/money';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { parsePriceCell, type PriceCell } from '../../importExport/csv/cellParsers';
import type { PriceIssue } from '../../importExport/csv/readPart';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { useCellFormatter } from './useCellFormatter';

interface PriceCorrectionSheetProps {
  issue: PriceIssue;
  onSubmit: (price: PriceCell) => void;
  onClose: () => void;
}

export function PriceCorrectionSheet({ issue, onSubmit, onClose }: PriceCorrectionSheetProps) {
  const { decimalSeparator } = useServices().locale;
  const { isMoneyHidden } = useFormatters();
  const formatCell = useCellFormatter();
  const schema = z
    .object({ price: z.string() })
    .transform(({ price }, context) =>
      unwrapField(context, 'price', parsePriceCell(price, issue.currency, decimalSeparator)),
    );
  const price = issue.correctedPrice && !isMoneyHidden ? formatMoneyInput(issue.correctedPrice, decimalSeparator) : '';
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { price } });
  return (
    <FormSheet title={issue.partName} form={form} submitLabel="Use this price" onSubmit={onSubmit} onClose={onClose}>
      {(submitForm) => (
        <TextField
          control={form.control}
          name="price"
          label={`Total price in ${issue.currency}`}
          hint={`The file says “${formatCell(issue.text)}”. Leave this empty for no price.`}
          inputMode="decimal"
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      )}
    </FormSheet>
  );
}
