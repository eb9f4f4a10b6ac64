import { createDeviceServices } from '@fendertag/frontend/src/services/device/createDeviceServices';
import type { Services } from '@fendertag/frontend/src/services/services';
import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { Storage } from 'expo-sqlite/kv-store';

import { getStorageName, parseScenarioName, SCENARIO_NAMES, type ScenarioName } from '../scenarios/scenario';
import { withScenario } from '../scenarios/withScenario';

const SCENARIO_KEY = 'scenario';

async function switchScenario(name: ScenarioName): Promise<void> {
  await Storage.setItem(SCENARIO_KEY, name);
  await reloadAppAsync();
}

/** The device services, with the scenario that was chosen in the developer menu. */
export async function createPhoneServices(): Promise<Services> {
  await registerDevMenuItems(
    SCENARIO_NAMES.map((name) => ({ name: `Scenario: ${name}`, callback: () => void switchScenario(name) })),
  );
  const scenario = { name: parseScenarioName(await Storage.getItem(SCENARIO_KEY)), parameters: {} };
  return withScenario(createDeviceServices(getStorageName(scenario)), scenario);
}
