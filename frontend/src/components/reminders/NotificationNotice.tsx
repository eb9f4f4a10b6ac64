import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Row } from '../Row';

/** Leads to the system setting that keeps reminders from arriving, or from arriving on time. */
export function NotificationNotice() {
  const { notifier, openSystemSettings } = useServices();
  const { permission, areNotificationsOff, requestPermission } = useNotificationPermission();
  const reportError = useErrorReporter();
  const { openExactAlarmSettings } = notifier;
  const reportSettingsFailure = (error: unknown) => reportError(error, 'Your phone’s settings didn’t open.');

  if (areNotificationsOff) {
    return (
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        message="Reminders are saved, but they can’t alert you until you allow notifications."
        action={
          permission === 'requestable'
            ? { label: 'Allow notifications', onPress: requestPermission }
            : { label: 'Open settings', onPress: () => openSystemSettings().catch(reportSettingsFailure) }
        }
      />
    );
  }
  // expo-notifications cannot report whether exact alarms are allowed, so this row does not depend on it.
  return (
    openExactAlarmSettings && (
      <Card>
        <Row
          icon="timer-outline"
          tone="neutral"
          title="On-time alerts"
          subtitle="Android can delay a reminder unless Fendertag is allowed under Alarms & reminders."
          onPress={() => openExactAlarmSettings().catch(reportSettingsFailure)}
        />
      </Card>
    )
  );
}
