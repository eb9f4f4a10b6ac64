import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { BoardColumn } from '../../components/board/BoardColumn';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { TASK_PRIORITIES, TASK_PRIORITY_LABELS } from '../../domain/tasks';
import type { ProjectTabProps } from '../../navigation/routeTypes';
import { createStyles } from '../../theme/createStyles';
import { useAppTheme } from '../../theme/themes';

/** How much of the next column shows at the edge of a phone. */
const NEXT_COLUMN_VISIBLE_WIDTH = 28;

function useColumnLayout() {
  const { width } = useWindowDimensions();
  const { sizes, spacing } = useAppTheme();
  const isPaged = width < sizes.maxContentWidth;
  const columnWidth = isPaged
    ? width - spacing.large - spacing.medium - NEXT_COLUMN_VISIBLE_WIDTH
    : (width - 2 * spacing.large - 2 * spacing.medium) / TASK_PRIORITIES.length;
  return { isPaged, columnWidth, pageWidth: columnWidth + spacing.medium };
}

interface PageButtonProps {
  icon: 'chevron-back' | 'chevron-forward';
  columnIndex: number;
  onPress: (columnIndex: number) => void;
}

/** The tap alternative to a swipe. It renders nothing when `columnIndex` is out of range. */
function PageButton({ icon, columnIndex, onPress }: PageButtonProps) {
  const priority = TASK_PRIORITIES[columnIndex];
  if (!priority) return null;
  const label = `Go to ${TASK_PRIORITY_LABELS[priority]}`;
  return <IconButton icon={icon} label={label} color="primary" onPress={() => onPress(columnIndex)} />;
}

export function BoardScreen({ projectId }: ProjectTabProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isPaged, columnWidth, pageWidth } = useColumnLayout();
  const pagerRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  function scrollToColumn(columnIndex: number) {
    pagerRef.current?.scrollTo({ x: columnIndex * pageWidth });
  }

  function addTaskToVisibleColumn() {
    const priority = TASK_PRIORITIES[Math.round(scrollOffsetRef.current / pageWidth)];
    navigation.navigate('TaskForm', { projectId, priority });
  }

  return (
    <>
      <ScrollView
        ref={pagerRef}
        horizontal
        scrollEnabled={isPaged}
        snapToInterval={pageWidth}
        decelerationRate="fast"
        disableIntervalMomentum
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={(event) => (scrollOffsetRef.current = event.nativeEvent.contentOffset.x)}
        contentContainerStyle={styles.columns}
      >
        {TASK_PRIORITIES.map((priority, index) => (
          <View key={priority} style={{ width: columnWidth }}>
            <BoardColumn
              projectId={projectId}
              priority={priority}
              pageButtons={
                isPaged && (
                  <>
                    <PageButton icon="chevron-back" columnIndex={index - 1} onPress={scrollToColumn} />
                    <PageButton icon="chevron-forward" columnIndex={index + 1} onPress={scrollToColumn} />
                  </>
                )
              }
            />
          </View>
        ))}
      </ScrollView>
      <FloatingButton label="Add task" onPress={addTaskToVisibleColumn} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  columns: { gap: spacing.medium, paddingHorizontal: spacing.large },
}));
