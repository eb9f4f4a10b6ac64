import { useNavigation } from '@react-navigation/native';

import type { ReminderSummary } from '../../db/reminders';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { Row, type RowProps } from '../Row';

const STATE_ICONS = {
  scheduled: { icon: 'alarm-outline', tone: 'primary' },
  muted: { icon: 'notifications-off-outline', tone: 'warning' },
  past: { icon: 'time-outline', tone: 'neutral' },
} satisfies Record<string, Pick<RowProps, 'icon' | 'tone'>>;

/** `hidesLinks` omits the project and the linked record, for a list that implies them. */
export function ReminderRow({ reminder, hidesLinks }: { reminder: ReminderSummary; hidesLinks?: boolean }) {
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { areNotificationsOff } = useNotificationPermission();
  const upcomingState = areNotificationsOff ? 'muted' : 'scheduled';
  const state = reminder.isPast ? 'past' : upcomingState;
  return (
    <Row
      testID="reminder-row"
      {...STATE_ICONS[state]}
      title={reminder.title}
      subtitle={joinDetails(formatDateTime(new Date(reminder.fireAt)), state === 'muted' && 'notifications off')}
      caption={hidesLinks ? undefined : joinDetails(reminder.projectName, reminder.partName ?? reminder.taskTitle)}
      onPress={() => navigation.navigate('ReminderForm', { reminderId: reminder.id })}
    />
  );
}
