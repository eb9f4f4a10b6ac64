import { useQueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useEffect, useEffectEvent, useState } from 'react';

import { reconcileNotifications } from '../db/reconcileNotifications';
import type { RecordType } from '../domain/records';
import { useDatabase } from './useDatabase';
import { useErrorReporter } from './useErrorReporter';
import { useForegroundEffect } from './useForegroundEffect';
import { useNotificationPermission } from './useNotificationPermission';
import { useServices } from './useServices';

/** The record types whose changes can add, move or remove a notification. */
const SCHEDULING_TYPES: RecordType[] = ['reminder', 'project'];

/** Reconciles notifications at start, on foreground, after a delivery, and when a reminder or the permission changes. */
export function useReminderScheduling(): void {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { notifier, clock } = useServices();
  const { permission } = useNotificationPermission();
  const reportError = useErrorReporter();
  const [mutex] = useState(() => new Mutex());

  function queueReconciliation() {
    mutex
      .runExclusive(() => reconcileNotifications(database, notifier, clock))
      .catch((error) => reportError(error, 'Your reminders are saved, but their notifications couldn’t be set.'));
  }

  /** Past reminders, overdue tasks and the permission change without a commit, so their queries reload here. */
  function handleElapsedTime() {
    void queryClient.invalidateQueries();
    queueReconciliation();
  }

  const onChange = useEffectEvent(queueReconciliation);
  const onDelivery = useEffectEvent(handleElapsedTime);

  useEffect(() => {
    if (permission) onChange();
  }, [permission]);
  useEffect(
    () =>
      database.subscribe((changedTypes) => {
        if (SCHEDULING_TYPES.some((type) => changedTypes.has(type))) onChange();
      }),
    [database],
  );
  useEffect(() => notifier.subscribeToDeliveries(() => onDelivery()), [notifier]);
  useForegroundEffect(handleElapsedTime);
}
