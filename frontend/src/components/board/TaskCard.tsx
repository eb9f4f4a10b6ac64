import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import type { TaskSummary } from '../../db/tasks';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/createStyles';
import { Badge, Tag } from '../Badge';
import { Card } from '../Card';
import { HorizontalStack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TaskChecklist } from './TaskChecklist';
import { TaskMenu } from './TaskMenu';

const MAX_PART_TAG_COUNT = 4;

function MilestoneBadge({ task: { status, milestoneDate, isOverdue } }: { task: TaskSummary }) {
  const { formatDate } = useFormatters();
  if (status === 'done') return <Badge label="Done" tone="success" icon="checkmark" />;
  if (!milestoneDate) return null;
  return (
    <>
      {isOverdue && <Badge label="Overdue" tone="error" icon="alert-circle" />}
      <Badge label={formatDate(milestoneDate)} tone={isOverdue ? 'error' : 'primary'} icon="flag" />
    </>
  );
}

export const TaskCard = memo(function TaskCard({ task }: { task: TaskSummary }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: taskId, projectId, partNames } = task;
  const isDone = task.status === 'done';
  const hasBadges = isDone || task.milestoneDate !== null || partNames.length > 0;
  return (
    <Card style={styles.card}>
      <Touchable
        testID="task-card"
        onPress={() => navigation.navigate('TaskForm', { projectId, taskId })}
        style={styles.summary}
      >
        <Text variant="row" color={isDone ? 'onSurfaceVariant' : 'onSurface'} style={styles.title}>
          {task.title}
        </Text>
        {hasBadges && (
          <HorizontalStack isWrapping gap="tiny">
            <MilestoneBadge task={task} />
            {partNames.slice(0, MAX_PART_TAG_COUNT).map((name, index) => (
              <Tag key={index} icon="construct-outline" label={name} />
            ))}
            {partNames.length > MAX_PART_TAG_COUNT && <Tag label={`+${partNames.length - MAX_PART_TAG_COUNT} more`} />}
          </HorizontalStack>
        )}
      </Touchable>
      <View style={styles.menu}>
        {/* The key closes an open menu when the list recycles this card for another task. */}
        <TaskMenu key={taskId} task={task} />
      </View>
      {!isDone && task.neededItems.length > 0 && <TaskChecklist task={task} />}
    </Card>
  );
});

const useStyles = createStyles(({ sizes, spacing, typography }) => ({
  card: { marginBottom: spacing.small },
  summary: {
    gap: spacing.small,
    padding: spacing.medium,
    // Centres the first line of the title on the menu button.
    paddingTop: (sizes.touchTarget - typography.row.lineHeight) / 2,
  },
  title: { marginRight: sizes.touchTarget - spacing.medium },
  menu: { position: 'absolute', top: 0, right: 0 },
}));
