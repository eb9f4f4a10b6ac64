import { useWatch } from 'react-hook-form';

import { matchesSearchQuery } from '../../domain/searchText';
import { useSuppliers } from '../../hooks/useParts';
import { Chip, ChipScroller } from '../Chip';
import type { PartFieldProps } from './partFormControl';

const MAX_SUGGESTION_COUNT = 6;

export function SupplierSuggestions({ control, onSelect }: PartFieldProps & { onSelect: (supplier: string) => void }) {
  const typedText = useWatch({ control, name: 'supplier' });
  const suppliers = useSuppliers().data ?? [];
  const suggestions = suppliers.filter((supplier) => supplier !== typedText && matchesSearchQuery(supplier, typedText));
  if (suggestions.length === 0) return null;
  return (
    <ChipScroller>
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((supplier) => (
        <Chip
          key={supplier}
          role="button"
          icon="storefront-outline"
          label={supplier}
          onPress={() => onSelect(supplier)}
        />
      ))}
    </ChipScroller>
  );
}
