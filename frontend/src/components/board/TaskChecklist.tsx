import { useRecyclingState } from '@shopify/flash-list';
import { View } from 'react-native';

import type { Task } from '../../domain/records';
import { useTaskActions } from '../../hooks/useTasks';
import { createStyles } from '../../theme/createStyles';
import { Button } from '../Button';
import { SelectionMark } from '../SelectionMark';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const COLLAPSED_ITEM_COUNT = 5;

/** The needed items of a card, which are ticked in place. */
export function TaskChecklist({ task: { id: taskId, neededItems } }: { task: Task }) {
  const styles = useStyles();
  const { setNeededItemDone } = useTaskActions();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [taskId]);
  const visibleItems = isExpanded ? neededItems : neededItems.slice(0, COLLAPSED_ITEM_COUNT);
  return (
    <View style={styles.checklist}>
      {visibleItems.map(({ text, done }, index) => (
        <Touchable
          key={index}
          role="checkbox"
          aria-label={text}
          aria-checked={done}
          onPress={() => setNeededItemDone({ taskId, index, text }, !done)}
          style={styles.item}
        >
          <SelectionMark isSelected={done} />
          <Text color={done ? 'onSurfaceVariant' : 'onSurface'} style={[styles.text, done && styles.doneText]}>
            {text}
          </Text>
        </Touchable>
      ))}
      {neededItems.length > COLLAPSED_ITEM_COUNT && (
        <Button
          variant="link"
          label={isExpanded ? 'Show fewer' : `Show all ${neededItems.length} items`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  checklist: { borderTopWidth: 1, borderColor: colors.outline },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
  },
  text: { flex: 1 },
  doneText: { textDecorationLine: 'line-through' },
}));
