import { listReminders, readReminderFormData, type ReminderFormSource } from '../db/reminders';
import { createRecord, updateRecord } from '../db/saveRecords';
import type { ReminderInput } from '../domain/forms/reminderForm';
import { useSetting } from '../store/settingsStore';
import { useDatabaseAction } from './useDatabaseAction';
import { useDatabaseQuery, usePagedQuery } from './useDatabaseQuery';
import { useServices } from './useServices';

export function useReminders() {
  const { clock } = useServices();
  return usePagedQuery(
    ['reminders'],
    (reader, limit) => listReminders(reader, clock.getNow(), { limit }),
    (reminders) => reminders.length,
  );
}

export function useReminderFormData(source: ReminderFormSource) {
  const { clock } = useServices();
  const activeProjectId = useSetting('activeProjectId');
  return useDatabaseQuery(['reminderFormData', source, activeProjectId], (reader) =>
    readReminderFormData(reader, source, activeProjectId, clock.getNow()),
  );
}

export function useReminderActions() {
  return {
    createReminder: useDatabaseAction((transaction, input: ReminderInput) =>
      createRecord(transaction, 'reminder', input),
    ),
    updateReminder: useDatabaseAction((transaction, reminderId: string, changes: Partial<ReminderInput>) =>
      updateRecord(transaction, 'reminder', reminderId, changes),
    ),
  };
}
