import { z } from 'zod/v3';

const countSchema = z.coerce.number().int().positive();

const configSchema = z.object({
  MODEL_BASE_URL: z.string().url().startsWith('http'),
  MODEL_API_KEY: z.string(),
  MODEL_NAME: z.string(),
  MODEL_RESPONSE_FORMAT: z.enum(['json_schema', 'json_object', 'none']).default('json_object'),
  MODEL_TOKEN_LIMIT_FIELD: z.enum(['max_tokens', 'max_completion_tokens']).default('max_tokens'),
  MODEL_TOKEN_LIMIT: countSchema.default(1500),
  MODEL_TIMEOUT_MS: countSchema.default(15_000),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  RATE_LIMIT_PER_MINUTE: countSchema.default(10),
  DAILY_REQUEST_LIMIT: countSchema.default(1000),
  TRUSTED_PROXIES: z.string().optional(),
});

export type ServerConfig = z.output<typeof configSchema>;

/** An empty variable counts as unset. The error names each bad variable. */
export function parseServerConfig(environment: Record<string, string | undefined>): ServerConfig {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const result = configSchema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name} is invalid: ${message}` : `${name} is not set`;
  });
  throw new Error(problems.join('\n'));
}
