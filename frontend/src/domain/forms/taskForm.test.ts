import { randomUUID } from 'node:crypto';

import { createEmptyTaskFormValues, MAX_NEEDED_ITEM_COUNT, taskFormSchema } from './taskForm';

const VALUES = { ...createEmptyTaskFormValues(), title: 'First start' };

test('blank checklist items are dropped and the others are trimmed', () => {
  const neededItems = [
    { text: ' Fan belt ', done: true },
    { text: '  ', done: false },
  ];

  expect(taskFormSchema.parse({ ...VALUES, neededItems }).neededItems).toEqual([{ text: 'Fan belt', done: true }]);
});

test('a task at every limit fits in a 64 KiB sync record', () => {
  const text = '車'.repeat(200);
  const task = taskFormSchema.parse({
    ...VALUES,
    title: text,
    partIds: Array.from({ length: 200 }, () => randomUUID()),
    neededItems: Array.from({ length: MAX_NEEDED_ITEM_COUNT }, () => ({ text, done: false })),
  });

  expect(Buffer.byteLength(JSON.stringify(task))).toBeLessThan(63 * 1024);
});
