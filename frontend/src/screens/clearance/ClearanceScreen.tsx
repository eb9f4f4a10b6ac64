import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ButtonAction } from '../../components/Button';
import { CardSegment, getRowPosition } from '../../components/Card';
import { ClearanceRow } from '../../components/clearance/ClearanceRow';
import { ResultFilter } from '../../components/clearance/ResultFilter';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { List } from '../../components/List';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { QueryView } from '../../components/QueryView';
import { RECORD_ICONS } from '../../components/recordIcons';
import type { ClearanceResult } from '../../domain/clearance';
import { joinDetails } from '../../domain/text';
import { useClearanceList } from '../../hooks/useClearanceChecks';
import { useFormatters } from '../../hooks/useFormatters';
import type { ProjectTabProps } from '../../navigation/routeTypes';
import { useAppTheme } from '../../theme/themes';

export function ClearanceScreen({ projectId }: ProjectTabProps) {
  const navigation = useNavigation();
  const { isGarage, spacing } = useAppTheme();
  const { formatDate } = useFormatters();
  const [resultFilter, setResultFilter] = useState<ClearanceResult | null>(null);
  const listQuery = useClearanceList(projectId, resultFilter);
  const addCheckAction: ButtonAction = {
    label: 'Add check',
    icon: 'add',
    onPress: () => navigation.navigate('ClearanceForm', { projectId }),
  };

  return (
    <QueryView query={listQuery}>
      {({ countByResult, checks }) =>
        Object.values(countByResult).every((checkCount) => checkCount === 0) ? (
          <EmptyState
            icon={RECORD_ICONS.clearanceCheck}
            title="No clearance checks yet"
            message="Measure the gap between two points, and see at once whether it is enough."
            action={addCheckAction}
          />
        ) : (
          <>
            <List
              data={checks}
              keyExtractor={(check) => check.id}
              onEndReached={listQuery.loadMore}
              ListHeaderComponent={
                <ResultFilter countByResult={countByResult} selectedResult={resultFilter} onSelect={setResultFilter} />
              }
              ListHeaderComponentStyle={{ paddingBottom: spacing.small }}
              ListEmptyComponent={
                <EmptyState
                  icon="funnel-outline"
                  title="No checks have this result"
                  action={{ label: 'Show all checks', onPress: () => setResultFilter(null) }}
                />
              }
              renderItem={({ item, index }) => (
                <CardSegment {...getRowPosition(index, checks.length)}>
                  <ClearanceRow
                    check={item}
                    leading={<PhotoThumbnail photoId={item.photoId} icon={RECORD_ICONS.clearanceCheck} />}
                    caption={isGarage ? undefined : joinDetails(formatDate(item.measuredAt), item.partNames.join(', '))}
                  />
                </CardSegment>
              )}
            />
            <FloatingButton {...addCheckAction} />
          </>
        )
      }
    </QueryView>
  );
}
