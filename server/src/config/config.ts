import { z } from 'zod';
import { OperatorError } from '../cli/OperatorError.ts';

const DEVELOPMENT_DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@127.0.0.1:5432/plumtally',
  HOST: '127.0.0.1',
  MAIL_FROM: 'Plumtally <no-reply@localhost>',
  OPERATOR_NAME: 'the operator of this development server',
  CONTACT_EMAIL: 'privacy@example.com',
};

const positiveInteger = z.coerce.number().int().positive();
const httpUrlSchema = z.url({ protocol: /^https?$/ });
const smtpUrlSchema = z.url({ protocol: /^smtps?$/ });

const configSchema = z.object({
  NODE_ENV: z.enum(['development', 'test', 'production']).default('development'),
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  DATABASE_POOL_SIZE: positiveInteger.default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  ACCESS_TOKEN_TTL_SECONDS: positiveInteger.default(900),
  API_RATE_LIMIT_PER_MINUTE: positiveInteger.default(3000),
  AUTH_RATE_LIMIT_PER_MINUTE: positiveInteger.default(20),
  INVITE_ATTEMPT_LIMIT_PER_HOUR: positiveInteger.default(10),
  EXPORT_LIMIT_PER_HOUR: positiveInteger.default(20),
  REPORT_LIMIT_PER_HOUR: positiveInteger.default(30),
  SMTP_URL: smtpUrlSchema.optional(),
  MAIL_FROM: z.string(),
  OPERATOR_NAME: z.string(),
  CONTACT_EMAIL: z.email(),
  RESEARCH_EXPORT_DIRECTORY: z.string().optional(),
  FOOD_DATA_DIRECTORY: z.string().optional(),
  GOOGLE_HEALTH_CLIENT_ID: z.string().optional(),
  GOOGLE_HEALTH_CLIENT_SECRET: z.string().optional(),
  GOOGLE_HEALTH_REDIRECT_URL: httpUrlSchema.optional(),
  GOOGLE_HEALTH_TOKEN_KEY: z
    .string()
    .regex(/^[0-9a-f]{64}$/i, 'must be 64 hexadecimal digits')
    .optional(),
  GOOGLE_HEALTH_AUTHORIZATION_URL: httpUrlSchema.default(
    'https://accounts.google.com/o/oauth2/v2/auth',
  ),
  GOOGLE_HEALTH_TOKEN_URL: httpUrlSchema.default('https://oauth2.googleapis.com/token'),
  GOOGLE_HEALTH_REVOCATION_URL: httpUrlSchema.default('https://oauth2.googleapis.com/revoke'),
  GOOGLE_HEALTH_API_URL: httpUrlSchema.default('https://health.googleapis.com'),
  PLACE_DATA_DIRECTORY: z.string().optional(),
  RECIPE_PARTNER_NAME: z.string().optional(),
  RECIPE_PARTNER_FEED_URL: httpUrlSchema.optional(),
  RECIPE_PARTNER_TIMEOUT_MS: positiveInteger.default(5000),
  FOOD_DOWNLOAD_TIMEOUT_MS: positiveInteger.default(4000),
  SR_LEGACY_ARCHIVE_URL: httpUrlSchema.default(
    'https://fdc.nal.usda.gov/fdc-datasets/FoodData_Central_sr_legacy_food_csv_2018-04.zip',
  ),
  BLS_ARCHIVE_URL: httpUrlSchema.default('https://blsdb.de/assets/uploads/BLS_4_0_2025_DE.zip'),
});

const productionConfigSchema = configSchema.extend({ SMTP_URL: smtpUrlSchema });

export type Config = z.output<typeof configSchema>;

function checkRecipePartner(config: Config): Config {
  if (Boolean(config.RECIPE_PARTNER_NAME) === Boolean(config.RECIPE_PARTNER_FEED_URL))
    return config;
  throw new OperatorError(
    'Invalid configuration. Set both RECIPE_PARTNER_NAME and RECIPE_PARTNER_FEED_URL, or neither',
  );
}

/** Treats an empty variable as unset. Throws an `OperatorError` that names each invalid one. */
export function loadConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const isProduction = variables.NODE_ENV === 'production';
  const defaults = isProduction ? {} : DEVELOPMENT_DEFAULTS;
  const result = (isProduction ? productionConfigSchema : configSchema).safeParse(
    { ...defaults, ...variables },
    { error: (issue) => (issue.input === undefined ? 'is required in production' : undefined) },
  );
  if (result.success) return checkRecipePartner(result.data);

  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new OperatorError(`Invalid configuration. ${problems.join('; ')}`);
}
