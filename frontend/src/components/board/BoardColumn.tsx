import { useState, type ReactNode } from 'react';

import type { TaskColumn, TaskSummary } from '../../db/tasks';
import type { TaskPriority } from '../../domain/tasks';
import { useFormatters } from '../../hooks/useFormatters';
import { useTaskColumn } from '../../hooks/useTasks';
import { createStyles } from '../../theme/createStyles';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { List } from '../List';
import { QueryView } from '../QueryView';
import { ColumnHeader } from './ColumnHeader';
import { PRIORITY_ICONS } from './priorityIcons';
import { TaskCard } from './TaskCard';

interface BoardColumnProps {
  projectId: string;
  priority: TaskPriority;
  pageButtons: ReactNode;
}

const DONE_TOGGLE = 'doneToggle';
type ListItem = TaskSummary | typeof DONE_TOGGLE;

const EMPTY_COLUMN_TEXT: Record<TaskPriority, { title: string; message: string }> = {
  road_worthy: { title: 'What gets it moving?', message: 'Add the jobs that make it run, stop and steer.' },
  show_worthy: { title: 'What makes it shine?', message: 'Add the paint, trim and detail work.' },
  nice_to_have: { title: 'What can wait?', message: 'Keep your ideas for later here.' },
};

function listColumnItems({ tasks, openCount, doneCount }: TaskColumn, showsDone: boolean): ListItem[] {
  const openTasks = tasks.slice(0, openCount);
  if (doneCount === 0 || openTasks.length < openCount) return openTasks;
  return [...openTasks, DONE_TOGGLE, ...(showsDone ? tasks.slice(openCount) : [])];
}

export function BoardColumn({ projectId, priority, pageButtons }: BoardColumnProps) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const [showsDone, setShowsDone] = useState(false);
  const columnQuery = useTaskColumn(projectId, priority, showsDone);
  return (
    <QueryView query={columnQuery}>
      {(column) => (
        <List
          testID={`column-${priority}`}
          data={listColumnItems(column, showsDone)}
          keyExtractor={(item) => (item === DONE_TOGGLE ? item : item.id)}
          getItemType={(item) => (item === DONE_TOGGLE ? item : 'task')}
          onEndReached={columnQuery.loadMore}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.content}
          ListHeaderComponent={<ColumnHeader priority={priority} column={column} pageButtons={pageButtons} />}
          ListEmptyComponent={<EmptyState icon={PRIORITY_ICONS[priority]} {...EMPTY_COLUMN_TEXT[priority]} />}
          renderItem={({ item }) =>
            item === DONE_TOGGLE ? (
              <Button
                variant="link"
                icon={showsDone ? 'chevron-up' : 'chevron-down'}
                label={`${showsDone ? 'Hide' : 'Show'} ${formatNumber(column.doneCount)} done`}
                onPress={() => setShowsDone(!showsDone)}
              />
            ) : (
              <TaskCard task={item} />
            )
          }
        />
      )}
    </QueryView>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  // The board supplies the horizontal padding. The bottom padding clears the floating button.
  content: { paddingTop: spacing.small, paddingBottom: 2 * sizes.touchTarget },
}));
