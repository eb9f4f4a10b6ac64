import { createDefaultSettings, type DeviceLocale, type Settings } from '../domain/settings';
import type { Reader, Transaction } from './database';
import { defineLocalValue } from './localValues';

/** Only the settings that the builder has chosen are stored; the rest follow the device locale. */
const chosenSettings = defineLocalValue<Partial<Settings>>('settings');

export async function readSettings(reader: Reader, locale: DeviceLocale): Promise<Settings> {
  return { ...createDefaultSettings(locale), ...(await chosenSettings.read(reader)) };
}

export async function updateSettings(transaction: Transaction, changes: Partial<Settings>): Promise<void> {
  await chosenSettings.write(transaction, { ...(await chosenSettings.read(transaction)), ...changes });
}
