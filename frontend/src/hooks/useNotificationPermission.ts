import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { NotificationPermission } from '../services/notifier';
import { useErrorReporter } from './useErrorReporter';
import { useServices } from './useServices';

const QUERY_KEY = ['notificationPermission'];

export function useNotificationPermission() {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const reportError = useErrorReporter();
  const permission = useQuery({ queryKey: QUERY_KEY, queryFn: () => notifier.getPermission() }).data;

  /** Resolves to null when the request failed and the builder has been told. */
  async function requestPermission(): Promise<NotificationPermission | null> {
    try {
      const newPermission = await notifier.requestPermission();
      await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
      return newPermission;
    } catch (error) {
      reportError(error, 'Notifications couldn’t be turned on. Try again from Reminders.');
      return null;
    }
  }

  return { permission, areNotificationsOff: permission !== undefined && permission !== 'granted', requestPermission };
}
