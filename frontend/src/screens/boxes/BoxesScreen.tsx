import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { BottomBar } from '../../components/BottomBar';
import { BoxFormSheet } from '../../components/boxes/BoxFormSheet';
import { BoxRow } from '../../components/boxes/BoxRow';
import { Button } from '../../components/Button';
import { CardSegment, getRowPosition } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { QueryView } from '../../components/QueryView';
import { ScrollContent } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { HorizontalStack } from '../../components/Stack';
import { useBoxes, useBoxSummaries } from '../../hooks/useBoxes';
import { combineQueries } from '../../hooks/useDatabaseQuery';
import { useLayout } from '../../hooks/useLayout';
import { useProGate } from '../../hooks/useProGate';
import type { ProjectTabProps } from '../../navigation/routeTypes';
import { createStyles } from '../../theme/createStyles';

export function BoxesScreen({ projectId }: ProjectTabProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isSingleColumn } = useLayout();
  const { isLocked, runIfUnlocked } = useProGate('scan');
  const [searchQuery, setSearchQuery] = useState('');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const boxesQuery = useBoxes(projectId);
  const summariesQuery = useBoxSummaries(projectId, searchQuery);

  const openBox = (boxId: string) => navigation.navigate('BoxDetail', { boxId });
  const addAction = { label: 'Add box', icon: 'add', onPress: () => setIsFormOpen(true) } as const;
  const labelsAction = {
    label: 'Labels',
    icon: 'print-outline',
    onPress: () => navigation.navigate('BoxLabels', { projectId }),
  } as const;
  const scanAction = {
    label: 'Scan',
    accessibilityLabel: isLocked ? 'Scan, needs Pro' : 'Scan',
    icon: isLocked ? 'lock-closed' : 'scan',
    onPress: () => runIfUnlocked(() => navigation.navigate('BoxScan', { projectId })),
  } as const;

  const controls = (
    <HorizontalStack style={styles.controls}>
      <SearchField label="Box or part" value={searchQuery} onChangeText={setSearchQuery} style={styles.search} />
      {isSingleColumn ? (
        <IconButton isOutlined color="primary" {...labelsAction} />
      ) : (
        <Button variant="secondary" {...labelsAction} />
      )}
    </HorizontalStack>
  );

  return (
    <QueryView query={combineQueries(boxesQuery, summariesQuery)}>
      {([projectBoxes, results]) => (
        <>
          {projectBoxes.length === 0 ? (
            <ScrollContent>
              <EmptyState
                icon="cube-outline"
                title="No boxes yet"
                message="Pack parts into labelled boxes, and find any of them years later."
                action={addAction}
              />
            </ScrollContent>
          ) : (
            <>
              <List
                testID={`boxes-for-${results.searchQuery}`}
                data={results.boxes}
                keyExtractor={(box) => box.id}
                onEndReached={summariesQuery.loadMore}
                ListHeaderComponent={controls}
                ListEmptyComponent={
                  <EmptyState
                    icon="search-outline"
                    title="Not in any box"
                    action={{ label: 'Show all boxes', onPress: () => setSearchQuery('') }}
                  />
                }
                renderItem={({ item, index }) => (
                  <CardSegment {...getRowPosition(index, results.boxes.length)}>
                    <BoxRow box={item} onPress={() => openBox(item.id)} />
                  </CardSegment>
                )}
              />
              <BottomBar secondaryAction={scanAction} primaryAction={addAction} />
            </>
          )}
          {isFormOpen && (
            <BoxFormSheet
              projectId={projectId}
              projectBoxes={projectBoxes}
              onSaved={(box) => openBox(box.id)}
              onClose={() => setIsFormOpen(false)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  controls: { paddingBottom: spacing.medium },
  search: { flex: 1 },
}));
