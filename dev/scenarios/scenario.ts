export const SCENARIO_NAMES = ['sample', 'empty', 'large'] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

export interface Scenario {
  name: ScenarioName;
  /** The sizes of the `large` scenario by parameter name, such as `partCount`, and its random `seed`. */
  parameters: Partial<Record<string, number>>;
}

export function parseScenarioName(text: string | null): ScenarioName {
  const name = SCENARIO_NAMES.find((candidate) => candidate === (text ?? 'sample'));
  if (!name) throw new Error(`Unknown scenario "${text}"; expected one of ${SCENARIO_NAMES.join(', ')}`);
  return name;
}

/** Returns a name unique to the scenario. It is short, because the browser's SQLite limits paths to 64 bytes. */
export function getStorageName({ name, parameters }: Scenario): string {
  const hash = [...JSON.stringify(parameters)].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) >>> 0,
    0,
  );
  return `${name}-${hash.toString(36)}`;
}
