import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { DeleteRecordButton } from '../../components/form/DeleteRecordButton';
import { FormLoader } from '../../components/form/FormLoader';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { DeletedState } from '../../components/QueryView';
import { ReminderLinkFields } from '../../components/reminders/ReminderLinkFields';
import { ReminderTimeFields } from '../../components/reminders/ReminderTimeFields';
import { Screen } from '../../components/Screen';
import type { ReminderFormData } from '../../db/reminders';
import { pickChangedFields } from '../../domain/forms/changedFields';
import { createReminderFormSchema, type ReminderInput } from '../../domain/forms/reminderForm';
import type { Reminder } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormController } from '../../hooks/useFormController';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useReminderActions, useReminderFormData } from '../../hooks/useReminders';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeTypes';
import { showMessage } from '../../store/messageStore';

function ReminderForm({ title, reminder, projects, initialValues }: ReminderFormData & { title: string }) {
  const { clock, openSystemSettings } = useServices();
  const { formatDateTime } = useFormatters();
  const form = useForm({
    resolver: zodResolver(createReminderFormSchema(clock.getNow, reminder?.fireAt)),
    defaultValues: initialValues,
  });
  const { submitForm, closeForm, discardPrompt } = useFormController(form);
  const { createReminder, updateReminder } = useReminderActions();
  const { requestPermission } = useNotificationPermission();

  function saveReminder(input: ReminderInput) {
    return reminder ? updateReminder(reminder.id, pickChangedFields(reminder, input)) : createReminder(input);
  }

  async function handleSaved(savedReminder: Reminder) {
    closeForm();
    const fireAt = new Date(savedReminder.fireAt);
    if (fireAt <= clock.getNow()) return;
    showMessage(`Reminder set for ${formatDateTime(fireAt)}`);
    const permission = await requestPermission();
    if (permission && permission !== 'granted') {
      showMessage('Reminder saved with notifications off', {
        label: 'Settings',
        onPress: () => void openSystemSettings(),
      });
    }
  }

  return (
    <FormScreen
      title={title}
      headerActions={reminder && <DeleteRecordButton type="reminder" id={reminder.id} onDeleted={closeForm} />}
      discardPrompt={discardPrompt}
      primaryAction={{ label: 'Save', onPress: () => submitForm(saveReminder, handleSaved) }}
    >
      <TextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="Call the machine shop"
        autoFocus={initialValues.title === ''}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={undefined}
      />
      <ReminderTimeFields form={form} />
      <ReminderLinkFields control={form.control} projects={projects} />
    </FormScreen>
  );
}

export function ReminderFormScreen({ route }: ScreenProps<'ReminderForm'>) {
  const formDataQuery = useReminderFormData(route.params);
  const title = route.params.reminderId ? 'Edit reminder' : 'New reminder';
  return (
    <FormLoader title={title} query={formDataQuery}>
      {(formData) =>
        formData ? (
          <ReminderForm title={title} {...formData} />
        ) : (
          <Screen title={title} isForm>
            <DeletedState recordLabel="build" />
          </Screen>
        )
      }
    </FormLoader>
  );
}
