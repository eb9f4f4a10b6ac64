import { describeValidationError } from '@fendertag/protocol';
import { z } from 'zod';

const requiredText = z.string({ error: 'Required, but not set' });
const positiveInteger = z.coerce.number().int().positive();

const environmentSchema = z.object({
  DATABASE_URL: requiredText.regex(/^postgres(ql)?:\/\//, { error: 'Must start with postgres://' }),
  MEDIA_DIRECTORY: requiredText,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  TRUSTED_PROXIES: z.string().default('loopback'),
  REQUESTS_PER_MINUTE: positiveInteger.default(3000),
  NEW_SPACES_PER_HOUR: positiveInteger.default(20),
  SPACE_QUOTA_MIB: positiveInteger.default(20_480),
  LOG_LEVEL: z.enum(['silent', 'error', 'info']).default('info'),
});

export interface ServerLimits {
  /** Per client address and instance. */
  requestsPerMinute: number;
  /** Per client address and instance. */
  newSpacesPerHour: number;
  /** For the records and photos of one space together. */
  spaceQuotaBytes: number;
}

/** Throws an error that names the first missing or invalid variable. An empty variable counts as missing. */
export function readConfig(environment: Record<string, string | undefined>) {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) throw new Error(describeValidationError(result.error));
  const variables = result.data;
  const limits: ServerLimits = {
    requestsPerMinute: variables.REQUESTS_PER_MINUTE,
    newSpacesPerHour: variables.NEW_SPACES_PER_HOUR,
    spaceQuotaBytes: variables.SPACE_QUOTA_MIB * 1024 * 1024,
  };
  return {
    databaseUrl: variables.DATABASE_URL,
    mediaDirectory: variables.MEDIA_DIRECTORY,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    logLevel: variables.LOG_LEVEL,
    limits,
  };
}
