import type { Settings } from '@fendertag/frontend/src/domain/settings';

import { parseScenario, type Scenario } from '../scenarios/scenario';

export const previewParams = new URLSearchParams(window.location.search);

export function readScenario(): Scenario {
  const numericParams = [...previewParams].filter(([name]) => name.endsWith('Count') || name === 'seed');
  return {
    ...parseScenario((optionName) => previewParams.get(optionName)),
    parameters: Object.fromEntries(numericParams.map(([name, value]) => [name, Number(value)])),
  };
}

/** Reads `garageMode=1` and `hideMoney=1`, which preset those switches. */
export function readSettingOverrides(): Partial<Settings> {
  const names = ['garageMode', 'hideMoney'].filter((name) => previewParams.has(name));
  return Object.fromEntries(names.map((name) => [name, previewParams.get(name) === '1']));
}
