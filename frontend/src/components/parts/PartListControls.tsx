import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { PartList, PartListQuery } from '../../db/partList';
import { countActiveFilters } from '../../domain/partFilter';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { createStyles } from '../../theme/createStyles';
import { useAppTheme } from '../../theme/themes';
import { Button } from '../Button';
import { Chip, ChipScroller } from '../Chip';
import { IconButton } from '../IconButton';
import { SearchField } from '../SearchField';
import { HorizontalStack, VerticalStack } from '../Stack';
import { PartFilterSheet } from './PartFilterSheet';

interface PartListControlsProps {
  query: PartListQuery;
  list: PartList;
  onChangeQuery: (changes: Partial<PartListQuery>) => void;
  onStartSelection: () => void;
}

/** The search field, filter button, Donors button and category chips above the parts list. */
export function PartListControls({ query, list, onChangeQuery, onStartSelection }: PartListControlsProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { isSingleColumn } = useLayout();
  const { isGarage } = useAppTheme();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const { projectId, filter, searchQuery } = query;
  const filterCount = countActiveFilters(filter);
  const partCount = list.categoryTotals.reduce((sum, totals) => sum + totals.partCount, 0);
  const donorsAction = {
    label: 'Donors',
    icon: 'car-outline',
    onPress: () => navigation.navigate('Donors', { projectId }),
  } as const;

  function selectCategories(categoryIds: (string | null)[]) {
    onChangeQuery({ filter: { ...filter, categoryIds } });
  }

  return (
    <VerticalStack gap="tiny" style={styles.controls}>
      <HorizontalStack>
        <SearchField
          label="Search parts"
          value={searchQuery}
          onChangeText={(text) => onChangeQuery({ searchQuery: text })}
          style={styles.search}
        />
        <IconButton
          isOutlined
          icon="options-outline"
          color="primary"
          label={filterCount > 0 ? `Filter and sort, ${filterCount} active` : 'Filter and sort'}
          badgeCount={filterCount}
          onPress={() => setIsFilterOpen(true)}
        />
        {isSingleColumn ? (
          <IconButton isOutlined color="primary" {...donorsAction} />
        ) : (
          <Button variant="secondary" {...donorsAction} style={styles.donorsButton} />
        )}
      </HorizontalStack>
      {/* Garage mode needs the height for rows; the filter sheet has the categories too. */}
      {!isGarage && (
        <ChipScroller>
          <Chip
            label={`All ${formatNumber(partCount)}`}
            isSelected={filter.categoryIds.length === 0}
            onPress={() => selectCategories([])}
          />
          {list.categoryTotals.map((totals) => (
            <Chip
              key={totals.categoryId}
              label={`${totals.name} ${formatNumber(totals.partCount)}`}
              isSelected={filter.categoryIds.includes(totals.categoryId)}
              onPress={() => selectCategories([totals.categoryId])}
            />
          ))}
        </ChipScroller>
      )}
      {isFilterOpen && (
        <PartFilterSheet
          query={query}
          list={list}
          onChangeQuery={onChangeQuery}
          onStartSelection={onStartSelection}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </VerticalStack>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  controls: { paddingTop: spacing.medium },
  search: { flex: 1 },
  donorsButton: { paddingHorizontal: spacing.medium },
}));
