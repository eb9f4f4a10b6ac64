import { useState } from 'react';
import { View } from 'react-native';

import { CardSegment, getGroupedRowPosition } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { QueryView } from '../../components/QueryView';
import { BrandScreen } from '../../components/Screen';
import { SearchResultRow } from '../../components/search/SearchResultRow';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import type { SearchResult } from '../../db/search';
import { groupByKey } from '../../domain/collections';
import type { RecordType } from '../../domain/records';
import { RECORD_LABELS } from '../../domain/recordText';
import { splitSearchWords } from '../../domain/searchText';
import { useLayout } from '../../hooks/useLayout';
import { SEARCH_PREVIEW_COUNT, useSearchResults } from '../../hooks/useSearch';
import { createStyles } from '../../theme/createStyles';

interface SearchResultsProps {
  query: string;
  expandedType: RecordType | null;
  results: SearchResult[];
  onExpandType: (type: RecordType | null) => void;
  onEndReached: () => void;
}

function SearchResults({ query, expandedType, results, onExpandType, onEndReached }: SearchResultsProps) {
  if (query.trim() === '') {
    return (
      <EmptyState
        icon="search-outline"
        title="Find anything"
        message="A part, a number, a donor or a word from your notes, in any build."
      />
    );
  }
  if (results.length === 0) {
    return (
      <EmptyState icon="search-outline" title="Nothing found" message="Try fewer words, or just part of a number." />
    );
  }

  const searchWords = splitSearchWords(query);
  const resultsByType = groupByKey(results, (result) => result.type);
  const rows = expandedType
    ? results
    : [...resultsByType.values()].flatMap((group) => group.slice(0, SEARCH_PREVIEW_COUNT));

  function getGroupAction(type: RecordType) {
    if (expandedType) return { label: 'All results', onPress: () => onExpandType(null) };
    if ((resultsByType.get(type)?.length ?? 0) <= SEARCH_PREVIEW_COUNT) return undefined;
    return {
      label: 'See all',
      accessibilityLabel: `See all ${RECORD_LABELS[type].plural.toLowerCase()}`,
      onPress: () => onExpandType(type),
    };
  }

  return (
    <List
      key={expandedType}
      testID={`results-for-${query}`}
      data={rows}
      keyExtractor={({ record }) => record.id}
      onEndReached={onEndReached}
      renderItem={({ item, index }) => {
        const position = getGroupedRowPosition(rows, index, (row) => row.type);
        return (
          <>
            {position.isFirst && (
              <SectionHeader title={RECORD_LABELS[item.type].plural} action={getGroupAction(item.type)} />
            )}
            <CardSegment {...position}>
              <SearchResultRow result={item} searchWords={searchWords} />
            </CardSegment>
          </>
        );
      }}
    />
  );
}

export function SearchScreen() {
  const styles = useStyles();
  const { contentPadding } = useLayout();
  const [query, setQuery] = useState('');
  const [expandedType, setExpandedType] = useState<RecordType | null>(null);
  const searchQuery = useSearchResults(query, expandedType);

  function changeQuery(text: string) {
    setQuery(text);
    setExpandedType(null);
  }

  return (
    <BrandScreen overline="Fendertag" title="Search">
      <View style={[styles.searchBar, { paddingHorizontal: contentPadding }]}>
        <SearchField label="Search all builds" value={query} onChangeText={changeQuery} />
      </View>
      <QueryView query={searchQuery}>
        {(search) => <SearchResults {...search} onExpandType={setExpandedType} onEndReached={searchQuery.loadMore} />}
      </QueryView>
    </BrandScreen>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  searchBar: { paddingBottom: spacing.medium, backgroundColor: colors.header },
}));
