import type { Part } from '../../domain/records';
import { TASK_PRIORITY_LABELS } from '../../domain/tasks';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { usePartUsage } from '../../hooks/usePartUsage';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { ClearanceRow } from '../clearance/ClearanceRow';
import { QueryView } from '../QueryView';
import { RECORD_ICONS } from '../recordIcons';
import { ReminderRow } from '../reminders/ReminderRow';
import { Row } from '../Row';
import { SectionHeader } from '../SectionHeader';

/** Lists the checks, diagrams, tasks and reminders that refer to `part`. It renders nothing when there are none. */
export function PartUsageSection({ part }: { part: Part }) {
  const { formatDate } = useFormatters();
  const openRecord = useOpenRecord();
  const usageQuery = usePartUsage(part.projectId, part.id);
  return (
    <QueryView query={usageQuery}>
      {({ checks, diagrams, tasks, reminders, hasReachedLimit }) =>
        [checks, diagrams, tasks, reminders].some((records) => records.length > 0) && (
          <>
            <SectionHeader title="Used in" />
            <RowGroup>
              {checks.map((check) => (
                <ClearanceRow key={check.id} check={check} />
              ))}
              {diagrams.map((diagram) => (
                <Row
                  key={diagram.id}
                  icon={RECORD_ICONS.diagram}
                  title={diagram.name}
                  subtitle="Wiring diagram"
                  onPress={() => openRecord({ type: 'diagram', record: diagram })}
                />
              ))}
              {tasks.map((task) => (
                <Row
                  key={task.id}
                  icon={RECORD_ICONS.task}
                  title={task.title}
                  subtitle={joinDetails(
                    TASK_PRIORITY_LABELS[task.priority],
                    task.milestoneDate && formatDate(task.milestoneDate),
                  )}
                  trailing={task.status === 'done' ? <Badge label="Done" tone="success" /> : undefined}
                  onPress={() => openRecord({ type: 'task', record: task })}
                />
              ))}
              {reminders.map((reminder) => (
                <ReminderRow key={reminder.id} reminder={reminder} hidesLinks />
              ))}
              {hasReachedLimit && <Button variant="link" label="Show more" onPress={usageQuery.loadMore} />}
            </RowGroup>
          </>
        )
      }
    </QueryView>
  );
}
