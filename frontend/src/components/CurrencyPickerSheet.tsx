import { CURRENCIES } from '../domain/currencies';
import { useServices } from '../hooks/useServices';
import { PickerSheet } from './PickerSheet';

interface CurrencyPickerSheetProps {
  selectedCode: string;
  onSelect: (code: string) => unknown;
  onClose: () => void;
}

export function CurrencyPickerSheet({ selectedCode, ...sheetProps }: CurrencyPickerSheetProps) {
  const { locale } = useServices();
  const codes = new Set([selectedCode, locale.currency, ...CURRENCIES.map((currency) => currency.code)]);
  const options = [...codes].map((code) => ({
    value: code,
    label: code,
    description: CURRENCIES.find((currency) => currency.code === code)?.name,
  }));
  return <PickerSheet title="Currency" options={options} selectedValue={selectedCode} {...sheetProps} />;
}
