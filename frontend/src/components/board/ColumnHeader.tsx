import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TaskColumn } from '../../db/tasks';
import { TASK_PRIORITY_LABELS, type TaskPriority } from '../../domain/tasks';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { createStyles } from '../../theme/createStyles';
import { IconSquare } from '../IconSquare';
import { HorizontalStack, VerticalStack } from '../Stack';
import { Text } from '../Text';
import { PRIORITY_ICONS } from './priorityIcons';

interface ColumnHeaderProps {
  priority: TaskPriority;
  column: TaskColumn;
  pageButtons: ReactNode;
}

export function ColumnHeader({ priority, column: { openCount, doneCount }, pageButtons }: ColumnHeaderProps) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const { isSingleColumn } = useLayout();
  const taskCount = openCount + doneCount;
  return (
    <VerticalStack gap="small" style={styles.header}>
      <HorizontalStack style={styles.titleRow}>
        {!isSingleColumn && <IconSquare icon={PRIORITY_ICONS[priority]} />}
        <View style={styles.title}>
          <Text role="heading" variant="section">
            {TASK_PRIORITY_LABELS[priority]}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {taskCount === 0 ? 'No tasks' : `${formatNumber(doneCount)} of ${formatNumber(taskCount)} done`}
          </Text>
        </View>
        <View style={styles.pageButtons}>{pageButtons}</View>
      </HorizontalStack>
      <View style={styles.track}>
        <View style={[styles.progress, { flexGrow: doneCount }]} />
        <View style={{ flexGrow: openCount }} />
      </View>
    </VerticalStack>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  header: { paddingBottom: spacing.medium },
  titleRow: { minHeight: sizes.touchTarget },
  title: { flex: 1 },
  pageButtons: { flexDirection: 'row' },
  track: {
    flexDirection: 'row',
    height: spacing.tiny,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
    overflow: 'hidden',
  },
  progress: { backgroundColor: colors.primary },
}));
