import type { Transaction } from '@fendertag/frontend/src/db/database';
import type { Part } from '@fendertag/frontend/src/domain/records';
import type { Services } from '@fendertag/frontend/src/services/services';

import type { Scenario } from '../scenarios/scenario';
import type { Random } from './random';

/** What each feature's generator for the `large` scenario receives. */
export interface LargeContext {
  transaction: Transaction;
  services: Services;
  parameters: Scenario['parameters'];
  random: Random;
  projectId: string;
  parts: Part[];
}
