import { createDeviceServices } from '@fendertag/frontend/src/services/device/createDeviceServices';
import type { Services } from '@fendertag/frontend/src/services/services';
import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { Storage } from 'expo-sqlite/kv-store';

import { FakeBilling } from '../billing/FakeBilling';
import {
  BILLING_FAILURE_CODES,
  getStorageName,
  INITIAL_TIERS,
  parseScenario,
  SCENARIO_NAMES,
} from '../scenarios/scenario';
import { withScenario } from '../scenarios/withScenario';
import { getDevSyncUrl } from '../server/address';

async function setOptionAndReload(optionName: string, value: string | null): Promise<void> {
  await (value === null ? Storage.removeItem(optionName) : Storage.setItem(optionName, value));
  await reloadAppAsync();
}

function createMenuItems(optionName: string, values: readonly (string | null)[]) {
  return values.map((value) => ({
    name: `${optionName}: ${value ?? 'default'}`,
    callback: () => void setOptionAndReload(optionName, value),
  }));
}

/** The device services with the fake store, the sync server beside Metro, and the developer menu's options. */
export async function createPhoneServices(): Promise<Services> {
  await registerDevMenuItems([
    ...createMenuItems('scenario', SCENARIO_NAMES),
    ...createMenuItems('tier', [null, ...INITIAL_TIERS]),
    ...createMenuItems('billing', [null, ...BILLING_FAILURE_CODES]),
  ]);
  const scenario = parseScenario((optionName) => Storage.getItemSync(optionName));
  const services = createDeviceServices(getStorageName(scenario));
  const billing = new FakeBilling(scenario, Storage, services.clock);
  return withScenario({ ...services, billing, syncBaseUrl: getDevSyncUrl(Constants.expoConfig?.hostUri) }, scenario);
}
