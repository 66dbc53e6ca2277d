import * as z from 'zod';

const configSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(8787),
  HOST: z.string().default('127.0.0.1'),
  /** The proxies' addresses or ranges, separated by commas. */
  TRUST_PROXY: z.union([z.stringbool(), z.string()]).default(false),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  MODELS_DIR: z.string().optional(),
  LLM_URL: z.url({ protocol: /^https?$/ }).optional(),
  LLM_MODEL: z.string().default('default'),
  LLM_API_KEY: z.string().default('none'),
});

export type Config = z.infer<typeof configSchema>;

export function readConfig(environment: Record<string, string | undefined>): Config {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const config = configSchema.safeParse(Object.fromEntries(given));
  if (!config.success) throw new Error(`Check these settings:\n${z.prettifyError(config.error)}`);
  return config.data;
}
