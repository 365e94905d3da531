import { z } from 'zod';

// The app times out after 20 s, and must receive the server's timeout error before that.
const MAX_DEADLINE_MS = 19_000;

const positiveIntegerSchema = z.coerce.number().pipe(z.int32().positive());

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgresql:// URL'),
  MODEL_BASE_URL: z.url({ protocol: /^https?$/ }),
  MODEL_API_KEY: z.string(),
  MODEL_NAME: z.string(),
  MODEL_MAX_OUTPUT_TOKENS: positiveIntegerSchema.default(1024),
  MODEL_TOKEN_LIMIT_PARAMETER: z
    .enum(['max_completion_tokens', 'max_tokens'])
    .default('max_completion_tokens'),
  CLIENT_HASH_KEY: z.string().min(32),
  CLIENT_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(10),
  CLIENT_REQUESTS_PER_DAY: positiveIntegerSchema.default(200),
  GLOBAL_REQUESTS_PER_DAY: positiveIntegerSchema.default(5000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().nonnegative().default(0),
  REQUEST_DEADLINE_MS: z.coerce.number().int().positive().max(MAX_DEADLINE_MS).default(17_000),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.output<typeof configSchema>;

type Environment = Record<string, string | undefined>;

/** Treats a blank variable as unset. The error names each invalid variable and includes no value. */
function parseEnvironment<Settings>(environment: Environment, schema: z.ZodType<Settings>): Settings {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(entries), {
    error: ({ input }) => (input === undefined ? 'Required' : undefined),
  });
  if (result.success) return result.data;

  const descriptions = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(`Invalid configuration. ${descriptions.join('; ')}`);
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(environment, configSchema);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(environment, configSchema.pick({ DATABASE_URL: true })).DATABASE_URL;
}
