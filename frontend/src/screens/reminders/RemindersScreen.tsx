import { useNavigation } from '@react-navigation/native';

import type { ButtonAction } from '../../components/Button';
import { CardSegment, getGroupedRowPosition } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { List } from '../../components/List';
import { QueryView } from '../../components/QueryView';
import { NotificationNotice } from '../../components/reminders/NotificationNotice';
import { ReminderRow } from '../../components/reminders/ReminderRow';
import { BrandScreen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { combineQueries } from '../../hooks/useDatabaseQuery';
import { useProjectSummaries } from '../../hooks/useProjects';
import { useReminders } from '../../hooks/useReminders';

export function RemindersScreen() {
  const navigation = useNavigation();
  const remindersQuery = useReminders();
  const projectsQuery = useProjectSummaries();
  const addReminderAction: ButtonAction = {
    label: 'Add reminder',
    icon: 'add',
    onPress: () => navigation.navigate('ReminderForm', {}),
  };
  const createBuildAction: ButtonAction = {
    label: 'Create a build first',
    onPress: () => navigation.navigate('ProjectForm', {}),
  };

  return (
    <BrandScreen overline="Fendertag" title="Reminders">
      <QueryView query={combineQueries(remindersQuery, projectsQuery)}>
        {([reminders, projects]) =>
          reminders.length === 0 ? (
            <EmptyState
              icon="alarm-outline"
              title="No reminders yet"
              message="Get a nudge to chase a shop, re-torque a head or check a delivery."
              action={projects.length > 0 ? addReminderAction : createBuildAction}
            />
          ) : (
            <>
              <List
                data={reminders}
                keyExtractor={(reminder) => reminder.id}
                onEndReached={remindersQuery.loadMore}
                ListHeaderComponent={<NotificationNotice />}
                renderItem={({ item, index }) => {
                  const position = getGroupedRowPosition(reminders, index, (reminder) => reminder.isPast);
                  return (
                    <>
                      {position.isFirst && <SectionHeader title={item.isPast ? 'Past' : 'Upcoming'} />}
                      <CardSegment {...position}>
                        <ReminderRow reminder={item} />
                      </CardSegment>
                    </>
                  );
                }}
              />
              <FloatingButton {...addReminderAction} />
            </>
          )
        }
      </QueryView>
    </BrandScreen>
  );
}
