import { useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';

import { getUnitPrice, parseMoney } from '../../domain/money';
import { parseQuantity } from '../../domain/quantity';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { createStyles } from '../../theme/createStyles';
import { CurrencyPickerSheet } from '../CurrencyPickerSheet';
import { Field } from '../form/Field';
import { InputFrame } from '../form/Input';
import { TextField } from '../form/TextField';
import { UnitButton } from '../form/UnitButton';
import { MoneyText } from '../MoneyText';
import type { PartFieldProps } from './partFormControl';

const LABEL = 'Total price';

function EditablePriceField({ control }: PartFieldProps) {
  const { decimalSeparator } = useServices().locale;
  const { formatMoney } = useFormatters();
  const { value: currency, onChange: changeCurrency } = useController({
    control,
    name: 'currency',
    rules: { deps: 'price' },
  }).field;
  const [priceText, quantityText] = useWatch({ control, name: ['price', 'quantity'] });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const price = parseMoney(priceText, currency, decimalSeparator);
  const quantity = parseQuantity(quantityText, decimalSeparator);
  const unitPrice =
    price.ok && price.value !== null && quantity.ok
      ? getUnitPrice({ cents: price.value, currency }, quantity.value)
      : null;

  return (
    <>
      <TextField
        control={control}
        name="price"
        label={LABEL}
        inputMode="decimal"
        hint={unitPrice ? `${formatMoney(unitPrice)} each` : undefined}
        trailing={<UnitButton label="Currency" unit={currency} onPress={() => setIsPickerOpen(true)} />}
      />
      {isPickerOpen && (
        <CurrencyPickerSheet selectedCode={currency} onSelect={changeCurrency} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

/** The price stays in the form's values, so saving leaves it unchanged. */
function HiddenPriceField({ control }: PartFieldProps) {
  const styles = useStyles();
  const { errors } = useFormState({ control, name: 'price' });
  return (
    <Field
      label={LABEL}
      hint="Hidden in Settings"
      error={errors.price && 'Show money in Settings to correct this price.'}
    >
      <InputFrame style={styles.hiddenPrice}>
        <MoneyText amounts={[]} />
      </InputFrame>
    </Field>
  );
}

export function PriceField({ control }: PartFieldProps) {
  return useFormatters().isMoneyHidden ? (
    <HiddenPriceField control={control} />
  ) : (
    <EditablePriceField control={control} />
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  hiddenPrice: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.medium },
}));
