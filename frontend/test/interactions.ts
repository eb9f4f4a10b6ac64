import { act, fireEvent, screen } from '@testing-library/react-native';

/** Enough event loop turns for a write, the reload after it, and the queries of a screen that it opens. */
const FLUSH_TURN_COUNT = 3;

export async function flushUpdates() {
  for (let turn = 0; turn < FLUSH_TURN_COUNT; turn++) {
    await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
  }
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) await fillField(label, text);
}

export async function chooseOption(fieldLabel: string, optionLabel: string) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await pressControl('radio', optionLabel);
}

export async function chooseDate(fieldLabel: string, date: string, time = '12:00') {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await fillField('Date picker', `${date}T${time}`);
}

export function openProject(name = 'Red Rambler') {
  return pressButton(new RegExp(name));
}
