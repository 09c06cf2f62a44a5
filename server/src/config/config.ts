import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const baseUrlSchema = httpUrlSchema.overwrite(url => url.replace(/\/+$/, ''));

const configSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    APP_SECRET: z.string().min(32),
    PUBLIC_URL: baseUrlSchema,
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string(),
    MEDIA_DIRECTORY: z.string(),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    /** The number of reverse proxies in front of the API. */
    TRUST_PROXY: z
      .union([z.coerce.number().int().min(0), z.stringbool().transform(Number)])
      .default(0),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(1200),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    AI_BASE_URL: baseUrlSchema.optional(),
    AI_API_KEY: z.string().optional(),
    AI_MODEL: z.string().optional(),
    AI_CONTEXT_TOKENS: z.coerce.number().int().min(2048).default(4096),
    EMBEDDING_BASE_URL: baseUrlSchema.optional(),
    EMBEDDING_MODEL: z.string().optional(),
    TRANSCRIPTION_BASE_URL: baseUrlSchema.optional(),
    TRANSCRIPTION_MODEL: z.string().optional(),
    GOOGLE_CLIENT_IDS: z
      .string()
      .transform(clientIds => clientIds.split(',').map(clientId => clientId.trim()))
      .default([]),
    GOOGLE_CLIENT_SECRET: z.string().optional(),
    GOOGLE_API_URL: baseUrlSchema.default('https://www.googleapis.com'),
    GOOGLE_OAUTH_URL: baseUrlSchema.default('https://oauth2.googleapis.com'),
    UPGRADE_URL: httpUrlSchema.optional(),
    PRIVACY_POLICY_URL: httpUrlSchema.optional(),
    OCR_DATA_DIRECTORY: z.string().optional(),
  })
  .refine(config => !config.AI_BASE_URL || config.AI_MODEL, {
    path: ['AI_MODEL'],
    error: 'required when AI_BASE_URL is set',
  });

export type Config = z.output<typeof configSchema>;

/** Injection token: `@Inject(CONFIG) config: Config`. */
export const CONFIG = Symbol('CONFIG');

/** An error that the operator fixes by changing a setting. It is printed without a stack trace. */
export class ConfigError extends Error {}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const nonEmptyVariables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = configSchema.safeParse(nonEmptyVariables, {
    error: issue => (issue.input === undefined ? 'required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new ConfigError(`Invalid settings:\n${lines.join('\n')}`);
  }
  return result.data;
}
