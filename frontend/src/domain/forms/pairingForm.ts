import { z } from 'zod';

import { parsePairingCode } from '../pairingCode';
import { unwrapField } from './fieldSchemas';

export const pairingFormSchema = z
  .object({ code: z.string() })
  .transform(({ code }, context) => ({ token: unwrapField(context, 'code', parsePairingCode(code)) }));
