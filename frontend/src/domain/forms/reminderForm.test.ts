import { createNewReminderFormValues, createReminderFormSchema, TIME_PRESETS } from './reminderForm';

/** A Thursday. */
const NOW = new Date(2027, 0, 7, 12);
const VALUES = { title: 'Call the shop', projectId: 'project-1', partId: null, taskId: null };

test('a time one minute ahead is stored as that local instant', () => {
  const { fireAt } = createReminderFormSchema(() => NOW).parse({ ...VALUES, date: '2027-01-07', time: '12:01' });

  expect(new Date(fireAt)).toEqual(new Date(2027, 0, 7, 12, 1));
});

test.each([
  ['2027-01-07', '12:00'],
  ['2027-01-06', '18:00'],
])('%s %s is refused as past', (date, time) => {
  const { error } = createReminderFormSchema(() => NOW).safeParse({ ...VALUES, date, time });

  expect(error.issues).toMatchObject([{ path: ['time'], message: 'That time has passed. Choose a later one.' }]);
});

test('a past reminder keeps its exact fireAt when its date and time are untouched', () => {
  const storedFireAt = new Date(2027, 0, 2, 9, 30, 15).toISOString();
  const schema = createReminderFormSchema(() => NOW, storedFireAt);

  expect(schema.parse({ ...VALUES, date: '2027-01-02', time: '09:30' }).fireAt).toBe(storedFireAt);
});

test.each([
  ['2027-02-01', '2027-02-01'],
  ['2027-01-07', '2027-01-08'],
  [null, '2027-01-08'],
])('a new reminder for a task with milestone %s starts on %s', (milestoneDate, expectedDate) => {
  const task = { id: 'task-1', title: 'First start', milestoneDate };

  expect(createNewReminderFormValues({ projectId: 'project-1', part: null, task }, NOW).date).toBe(expectedDate);
});

test('the presets count from the current time, across midnight', () => {
  const lateEvening = new Date(2027, 0, 7, 23, 30);

  expect(TIME_PRESETS.map(({ label, getDateTime }) => ({ label, ...getDateTime(lateEvening) }))).toEqual([
    { label: 'In an hour', date: '2027-01-08', time: '00:30' },
    { label: 'Tomorrow', date: '2027-01-08', time: '09:00' },
    { label: 'Saturday', date: '2027-01-09', time: '09:00' },
    { label: 'In a week', date: '2027-01-14', time: '09:00' },
  ]);
});
