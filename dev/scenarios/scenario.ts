import type { BillingErrorCode } from '@fendertag/frontend/src/services/billing';

export const SCENARIO_NAMES = ['sample', 'empty', 'free-limit', 'large'] as const;
type ScenarioName = (typeof SCENARIO_NAMES)[number];

/** `lapsed` is a trial that has ended. */
export const INITIAL_TIERS = ['free', 'trial', 'lapsed', 'pro'] as const;
export type InitialTier = (typeof INITIAL_TIERS)[number];

export const BILLING_FAILURE_CODES: BillingErrorCode[] = [
  'cancelled',
  'pending',
  'refused',
  'timeout',
  'offline',
  'unavailable',
];

const DEFAULT_TIERS: Record<ScenarioName, InitialTier> = {
  sample: 'pro',
  empty: 'free',
  'free-limit': 'free',
  large: 'pro',
};

export interface Scenario {
  name: ScenarioName;
  /** The sizes of the `large` scenario by parameter name, such as `partCount`, and its random `seed`. */
  parameters: Partial<Record<string, number>>;
  /** The tier of the fake store's account until something is bought. */
  initialTier: InitialTier;
  billingFailureCode: BillingErrorCode | null;
}

/** Builds a scenario from the options `scenario`, `tier` and `billing`. `readOption` returns null for the default. */
export function parseScenario(readOption: (optionName: string) => string | null): Scenario {
  function parseOption<Value extends string>(optionName: string, values: readonly Value[]): Value | null {
    const text = readOption(optionName);
    if (text === null) return null;
    const value = values.find((candidate) => candidate === text);
    if (!value) throw new Error(`Unknown ${optionName} "${text}"; expected one of ${values.join(', ')}`);
    return value;
  }

  const name = parseOption('scenario', SCENARIO_NAMES) ?? 'sample';
  return {
    name,
    parameters: {},
    initialTier: parseOption('tier', INITIAL_TIERS) ?? DEFAULT_TIERS[name],
    billingFailureCode: parseOption('billing', BILLING_FAILURE_CODES),
  };
}

/** Returns a name unique to the scenario's data. It is short, because the browser's SQLite limits paths to 64 bytes. */
export function getStorageName({ name, parameters }: Scenario): string {
  const hash = [...JSON.stringify(parameters)].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) >>> 0,
    0,
  );
  return `${name}-${hash.toString(36)}`;
}
