import { StyleSheet } from 'react-native';

import type { PartList, PartListQuery } from '../../db/partList';
import { toggleItem } from '../../domain/collections';
import {
  countActiveFilters,
  EMPTY_PART_FILTER,
  PART_SORT_LABELS,
  PART_SORT_ORDERS,
  type PartFilter,
} from '../../domain/partFilter';
import { PART_STATUS_LABELS, PART_STATUSES } from '../../domain/partStatus';
import { formatVehicleName } from '../../domain/vehicle';
import { useBoxes } from '../../hooks/useBoxes';
import { useDonors } from '../../hooks/useDonors';
import { useFormatters } from '../../hooks/useFormatters';
import { BoxSelectionField } from '../boxes/BoxSelectionField';
import { Button } from '../Button';
import { Chip, ChipGroup } from '../Chip';
import { Field } from '../form/Field';
import { Sheet, SheetBody, SheetSection } from '../Sheet';
import { HorizontalStack } from '../Stack';

interface FilterGroupProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  selectedValues: Value[];
  onChange: (values: Value[]) => void;
}

function FilterGroup<Value extends string | null>({
  label,
  options,
  selectedValues,
  onChange,
}: FilterGroupProps<Value>) {
  if (options.length === 0) return null;
  return (
    <Field label={label}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => onChange(toggleItem(selectedValues, option.value))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

interface PartFilterSheetProps {
  query: PartListQuery;
  list: PartList;
  onChangeQuery: (changes: Partial<PartListQuery>) => void;
  onStartSelection: () => void;
  onClose: () => void;
}

export function PartFilterSheet({
  query: { projectId, filter, sortOrder },
  list,
  onChangeQuery,
  onStartSelection,
  onClose,
}: PartFilterSheetProps) {
  const { formatCount, isMoneyHidden } = useFormatters();
  const donors = useDonors(projectId).data ?? [];
  const boxes = useBoxes(projectId).data ?? [];
  const sortOrders = PART_SORT_ORDERS.filter((order) => order !== 'price' || !isMoneyHidden);

  function changeFilter(changes: Partial<PartFilter>) {
    onChangeQuery({ filter: { ...filter, ...changes } });
  }

  function startSelection() {
    onClose();
    onStartSelection();
  }

  return (
    <Sheet title="Filter and sort" onClose={onClose}>
      <SheetBody>
        <Field label="Sort by">
          <ChipGroup>
            {sortOrders.map((order) => (
              <Chip
                key={order}
                label={PART_SORT_LABELS[order]}
                isSelected={order === sortOrder}
                onPress={() => onChangeQuery({ sortOrder: order })}
              />
            ))}
          </ChipGroup>
        </Field>
        <FilterGroup
          label="Status"
          options={PART_STATUSES.map((status) => ({ value: status, label: PART_STATUS_LABELS[status] }))}
          selectedValues={filter.statuses}
          onChange={(statuses) => changeFilter({ statuses })}
        />
        {boxes.length > 0 && (
          <BoxSelectionField
            placeholder="Any"
            boxes={boxes}
            selectedIds={filter.boxIds}
            onChange={(boxIds) => changeFilter({ boxIds })}
          />
        )}
        <FilterGroup
          label="Donor"
          options={donors.map((donor) => ({ value: donor.id, label: formatVehicleName(donor) }))}
          selectedValues={filter.donorIds}
          onChange={(donorIds) => changeFilter({ donorIds })}
        />
        <FilterGroup
          label="Category"
          options={list.categoryTotals.map(({ categoryId, name }) => ({ value: categoryId, label: name }))}
          selectedValues={filter.categoryIds}
          onChange={(categoryIds) => changeFilter({ categoryIds })}
        />
      </SheetBody>
      <SheetSection>
        <HorizontalStack>
          <Button
            variant="secondary"
            label="Clear filters"
            disabled={countActiveFilters(filter) === 0}
            onPress={() => changeFilter(EMPTY_PART_FILTER)}
            style={styles.button}
          />
          <Button
            variant="secondary"
            label="Select parts"
            disabled={list.matchCount === 0}
            onPress={startSelection}
            style={styles.button}
          />
        </HorizontalStack>
        <Button label={`Show ${formatCount(list.matchCount, 'part')}`} onPress={onClose} />
      </SheetSection>
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
